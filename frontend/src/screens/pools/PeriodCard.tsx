import type { Invitation } from "@rainpot/contract/invites";
import type { Pool } from "@rainpot/contract/pools";
import { filingDeadline } from "@rainpot/rules/lifecycle";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { MemberProgress } from "../../features/pools/MemberProgress";
import { certainStart } from "../../features/pools/renewalStart";
import { useFormat } from "../../shared/i18n/useFormat";
import { Card } from "../../shared/ui/Card";
import { Facts } from "../../shared/ui/Facts";

function datesOf(pool: Pool | Invitation) {
  if (pool.status === "forming") {
    const start = certainStart(pool);
    return [
      [start ? "start" : "earliestStart", pool.earliestStartAt],
      ["deadline", start ?? pool.formingDeadline],
    ] as const;
  }
  if (!("endAt" in pool) || !pool.endAt) return [];
  return [
    ["start", pool.startAt],
    [pool.endedEarly ? "earlyEnd" : "end", pool.endAt],
    ["filing", filingDeadline(new Date(pool.endAt))],
  ] as const;
}

export function PeriodCard({ pool, children }: PropsWithChildren<{ pool: Pool | Invitation }>) {
  const { t } = useTranslation("pools");
  const { day } = useFormat();
  const facts = datesOf(pool).map(
    ([name, date]) =>
      date !== null && { label: t(`period.${name}`), value: day(date, pool.timeZone) },
  );
  return (
    <Card icon="members" title={t(facts.length > 0 ? "period.title" : "period.undated")}>
      <MemberProgress pool={pool} />
      {facts.length > 0 && <Facts facts={facts} />}
      {children}
    </Card>
  );
}
