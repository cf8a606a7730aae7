import type { Item } from "@rainpot/contract/items";
import type { Outlook } from "@rainpot/contract/outlook";
import type { Pool } from "@rainpot/contract/pools";
import { isFinished } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { NeedsYouCard } from "../../../features/activity/NeedsYouCard";
import { OpenClaimButton } from "../../../features/claims/OpenClaimButton";
import { useListItemsQuery } from "../../../features/items/api";
import { useGetOutlookQuery } from "../../../features/outlook/api";
import { PoolOutlook } from "../../../features/outlook/PoolOutlook";
import { useGetPoolQuery } from "../../../features/pools/api";
import { TermsCard } from "../../../features/terms/TermsCard";
import { together } from "../../../shared/api/together";
import type { PoolTabProps } from "../../../shared/routes/navigation";
import { Notice } from "../../../shared/ui/Notice";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { useTopOnChange } from "../../../shared/ui/useTopOnChange";
import { AboutCard } from "../AboutCard";
import { PeriodCard } from "../PeriodCard";
import { lapsesAt, standingIn } from "../standing";
import { StandingCard } from "../StandingCard";
import { StepButton } from "../StepButton";
import { FundCard } from "./FundCard";
import { PoolMenu } from "./PoolMenu";
import { RenewalNotice } from "./RenewalNotice";

interface Props {
  pool: Pool;
  items: Item[];
  outlook: Outlook | undefined;
}

function Overview({ pool, items, outlook }: Props) {
  const { t } = useTranslation("pools");
  const standing = standingIn(pool, items);
  const payBy = lapsesAt(pool);
  return (
    <>
      <StandingCard standing={standing} pool={pool}>
        {standing.step && <StepButton to={standing.step} poolId={pool.id} />}
        {standing.claimId !== undefined && <OpenClaimButton claimId={standing.claimId} />}
      </StandingCard>
      {payBy && (
        <Notice
          tone="accent"
          icon="clock"
          message={t("payBy", { date: payBy, timeZone: pool.timeZone })}
        />
      )}
      <NeedsYouCard
        only={{ poolId: pool.id, kinds: ["vote", "decide", "answer", "retry_transfer"] }}
      />
      <RenewalNotice pool={pool} />
      <PeriodCard pool={pool}>
        {pool.can.invite && standing.step !== "invite" && (
          <StepButton kind="secondary" to="invite" poolId={pool.id} />
        )}
      </PeriodCard>
      <FundCard pool={pool} outlook={outlook} />
      <PoolMenu pool={pool} items={items} nextStep={standing.step} />
      {outlook && <PoolOutlook outlook={outlook} />}
      <AboutCard pool={pool} />
      <TermsCard terms={pool.terms} folded />
    </>
  );
}

export function OverviewTab({ route }: PoolTabProps) {
  const id = route.params.poolId;
  const query = together({ pool: useGetPoolQuery({ id }), mine: useListItemsQuery({ id }) });
  const outlook = useGetOutlookQuery({ id }).data;
  const page = useTopOnChange(
    query.data && standingIn(query.data.pool, query.data.mine.items).kind,
  );
  return (
    <QueryPage ref={page} query={query}>
      {({ pool, mine }) => (
        <Overview
          pool={pool}
          items={mine.items}
          outlook={isFinished(pool.status) ? undefined : outlook}
        />
      )}
    </QueryPage>
  );
}
