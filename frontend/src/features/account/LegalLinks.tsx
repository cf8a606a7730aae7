import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { Button } from "../../shared/ui/Button";
import { Inline } from "../../shared/ui/Inline";
import { useGetServerInfoQuery } from "./api";

/** The pages that this server's operator provides. */
export function LegalLinks() {
  const { t } = useTranslation();
  const pages = useGetServerInfoQuery().data?.legalPages;
  if (!pages?.length) return null;

  return (
    <Inline wrap gap={0} style={styles.links}>
      {pages.map(({ page, url }) => (
        <Button
          key={page}
          kind="text"
          label={t(`legal.${page}`)}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center" },
});
