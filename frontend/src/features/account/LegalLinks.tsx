import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "../../shared/ui/Button";
import { useGetServerInfoQuery } from "./api";

/** The pages that this server's operator provides. */
export function LegalLinks() {
  const { t } = useTranslation();
  const pages = useGetServerInfoQuery().data?.legalPages;
  if (!pages?.length) return null;

  return (
    <View style={styles.links}>
      {pages.map(({ page, url }) => (
        <Button
          key={page}
          kind="text"
          label={t(`legal.${page}`)}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
