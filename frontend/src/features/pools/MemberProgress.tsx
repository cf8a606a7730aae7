import type { Pool } from "@rainpot/contract/pools";
import { memberGoal } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { Progress } from "../../shared/ui/Progress";

type Size = Pick<Pool, "status" | "paidMembers" | "minMembers" | "targetMembers">;

export function MemberProgress({ pool }: { pool: Size }) {
  const { t } = useTranslation("pools");
  const { paidMembers, minMembers } = pool;
  const aimsHigher = pool.status === "forming" && pool.targetMembers !== null;
  const againstMinimum = paidMembers > minMembers ? "aboveMinimum" : "toMinimum";
  return (
    <Progress
      value={paidMembers}
      max={aimsHigher ? memberGoal(pool) : minMembers}
      mark={aimsHigher ? minMembers : undefined}
      tone={paidMembers >= minMembers ? "positive" : "primary"}
      label={t(`progress.${aimsHigher ? "toTarget" : againstMinimum}`, { replace: pool })}
    />
  );
}
