import type { Pool } from "@rainpot/contract/pools";
import { isFinished } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../shared/ui/EmptyState";
import { BackToPool } from "../pools/BackToPool";

function reasonFor({ status }: Pool) {
  if (status === "forming") return "organizer_only";
  return isFinished(status) ? "pool_finished" : "pool_started";
}

export function InvitingClosed({ pool }: { pool: Pool }) {
  const { t } = useTranslation(["invites", "errors"]);
  return (
    <EmptyState picture="lock" title={t("closed")} message={t(`errors:${reasonFor(pool)}`)}>
      <BackToPool poolId={pool.id} />
    </EmptyState>
  );
}
