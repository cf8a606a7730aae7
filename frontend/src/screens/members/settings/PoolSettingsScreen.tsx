import type { Pool } from "@rainpot/contract/pools";
import { isFinished } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { useGetPoolConsequencesQuery } from "../../../features/members/api";
import { LeaveDialog } from "../../../features/members/LeaveDialog";
import { useGetPoolQuery } from "../../../features/pools/api";
import type { ScreenProps } from "../../../shared/routes/navigation";
import { Card } from "../../../shared/ui/Card";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { QueryView } from "../../../shared/ui/QueryView";
import { BasicsCard } from "./BasicsCard";
import { BlockedRow } from "./BlockedRow";
import { DialogRow } from "./DialogRow";
import { HandOverRow } from "./HandOverRow";
import { CancelRow, EndEarlyRow, StartRow } from "./periodActs";
import { RenewalRow } from "./RenewalRow";

function OrganizerCard({ pool }: { pool: Pool }) {
  const { t } = useTranslation("poolSettings");
  const consequences = useGetPoolConsequencesQuery({ id: pool.id });
  const { status } = pool;
  return (
    <Card title={t("running")}>
      <QueryView query={consequences}>
        {({ start, handOver, cancel, endEarly }) => (
          <>
            {status === "forming" ? (
              <StartRow pool={pool} effect={start} />
            ) : (
              <RenewalRow pool={pool} />
            )}
            {!isFinished(status) && <HandOverRow pool={pool} effect={handOver} />}
            {status === "forming" && <CancelRow pool={pool} effect={cancel} />}
            {status === "active" && <EndEarlyRow pool={pool} effect={endEarly} />}
          </>
        )}
      </QueryView>
    </Card>
  );
}

function MembershipCard({ pool }: { pool: Pool }) {
  const { t } = useTranslation(["poolSettings", "members", "errors"]);
  const title = t("members:leaving.action");
  const obstacle = pool.status === "forming" ? "errors:organizer_cannot_leave" : "leavingClosed";
  return (
    <Card title={t("membership")}>
      {pool.can.leave ? (
        <DialogRow
          icon="signOut"
          tone="negative"
          title={title}
          subtitle={t("members:leaving.hint")}
        >
          {(close) => <LeaveDialog pool={pool} onClose={close} />}
        </DialogRow>
      ) : (
        <BlockedRow title={title} reason={t(obstacle)} />
      )}
    </Card>
  );
}

export function PoolSettingsScreen({ route }: ScreenProps<"PoolSettings">) {
  return (
    <QueryPage query={useGetPoolQuery({ id: route.params.poolId })}>
      {(pool) => (
        <>
          <BasicsCard pool={pool} />
          {pool.membership.role === "organizer" && <OrganizerCard pool={pool} />}
          {!isFinished(pool.status) && <MembershipCard pool={pool} />}
        </>
      )}
    </QueryPage>
  );
}
