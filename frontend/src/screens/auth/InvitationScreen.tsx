import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { usePreviewInviteQuery } from "../../features/invitation/api";
import type { AuthScreenProps } from "../../shared/routes/auth";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Muted } from "../../shared/ui/Muted";
import { Page } from "../../shared/ui/Page";
import { PositionCard } from "../../shared/ui/PositionCard";
import { QueryView } from "../../shared/ui/QueryView";

const POINTS = [
  { point: "pay", icon: "moneyOut" },
  { point: "get", icon: "shield" },
  { point: "risk", icon: "warning" },
] as const;

export function InvitationScreen({ route, navigation }: AuthScreenProps<"Invitation">) {
  const { t } = useTranslation("auth");
  const { code } = route.params;
  const query = usePreviewInviteQuery({ code });
  const onward = { next: `join/${encodeURIComponent(code)}` };

  return (
    <Page narrow>
      <QueryView query={query}>
        {(pool) => (
          <>
            <PositionCard
              icon={pool.category}
              title={t("invitation.invitedTo", { name: pool.name })}
              detail={t("how.intro")}
            />
            {POINTS.map(({ point, icon }) => (
              <Card key={point} icon={icon} title={t(`invitation.${point}Title`)}>
                <Text variant="bodyMedium">{t(`invitation.${point}`, { replace: pool })}</Text>
              </Card>
            ))}
            <Button
              label={t("invitation.signUp")}
              onPress={() => navigation.navigate("SignUp", onward)}
            />
            <Muted small centered>
              {t("invitation.noCharge")}
            </Muted>
          </>
        )}
      </QueryView>
      <Button
        kind="secondary"
        label={t("signUp.toSignIn")}
        onPress={() => navigation.navigate("SignIn", onward)}
      />
      <Button
        kind="text"
        icon="help"
        label={t("how.title")}
        onPress={() => navigation.navigate("HowItWorks", onward)}
      />
    </Page>
  );
}
