import { useTranslation } from "react-i18next";
import { usePreviewInviteQuery } from "../../features/invitation/api";
import { Bargain } from "../../features/invitation/Bargain";
import { toApiError } from "../../shared/api/apiError";
import type { AuthScreenProps } from "../../shared/routes/auth";
import { Button } from "../../shared/ui/Button";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Muted } from "../../shared/ui/Muted";
import { Page } from "../../shared/ui/Page";
import { PositionCard } from "../../shared/ui/PositionCard";
import { QueryView } from "../../shared/ui/QueryView";

export function InvitationScreen({ route, navigation }: AuthScreenProps<"Invitation">) {
  const { t } = useTranslation("auth");
  const { code } = route.params;
  const query = usePreviewInviteQuery({ code });
  const onward = { next: `join/${encodeURIComponent(code)}` };
  const failure = query.error && toApiError(query.error);

  return (
    <Page narrow>
      {failure?.code.startsWith("invite_") ? (
        <EmptyState picture="mail" title={t("invitation.refused")} message={failure.message} />
      ) : (
        <QueryView query={query}>
          {(pool) => (
            <>
              <PositionCard
                icon={pool.category}
                title={t("invitation.invitedTo", { name: pool.name })}
                detail={t("how.intro")}
              />
              <Bargain pool={pool} />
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
      )}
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
