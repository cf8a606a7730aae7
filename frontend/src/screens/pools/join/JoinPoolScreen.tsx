import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useGetInvitationQuery } from "../../../features/pools/api";
import { toApiError } from "../../../shared/api/apiError";
import { useAppNavigation, type ScreenProps } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { EmptyState } from "../../../shared/ui/EmptyState";
import { Loading } from "../../../shared/ui/Loading";
import { Page } from "../../../shared/ui/Page";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { CodeForm } from "./CodeForm";
import { JoinBar } from "./JoinBar";
import { Offer } from "./Offer";

function InvitationPage({ code, onAnotherCode }: { code: string; onAnotherCode: () => void }) {
  const { t } = useTranslation("pools");
  const navigation = useAppNavigation();
  const query = useGetInvitationQuery({ code });
  const joinedPoolId = query.data?.alreadyMember && query.data.poolId;
  const refusal = query.error && toApiError(query.error).fields?.code;

  useEffect(() => {
    if (joinedPoolId) navigation.replace("Pool", { poolId: joinedPoolId });
  }, [joinedPoolId, navigation]);

  if (refusal) {
    return (
      <Page>
        <EmptyState picture="mail" title={t("join.refused")} message={refusal}>
          <Button icon="code" label={t("join.anotherCode")} onPress={onAnotherCode} />
        </EmptyState>
      </Page>
    );
  }
  if (joinedPoolId) return <Loading />;
  return (
    <>
      <QueryPage query={query}>{(invitation) => <Offer invitation={invitation} />}</QueryPage>
      {query.data && <JoinBar invitation={query.data} />}
    </>
  );
}

export function JoinPoolScreen({ route, navigation }: ScreenProps<"JoinPool">) {
  const code = route.params?.code;
  const show = (next?: string) => navigation.setParams({ code: next });
  return code ? (
    <InvitationPage key={code} code={code} onAnotherCode={() => show()} />
  ) : (
    <CodeForm onFound={show} />
  );
}
