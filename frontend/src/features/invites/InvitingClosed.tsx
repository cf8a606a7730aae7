import type { Pool } from "@rainpot/contract/pools";
import { isFinished } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";
import { EmptyState } from "../../shared/ui/EmptyState";

function reasonFor({ status }: Pool) {
  if (status === "forming") return "organizer_only";
  return isFinished(status) ? "pool_finished" : "pool_started";
}

export function InvitingClosed({ pool }: { pool: Pool }) {
  const { t } = useTranslation(["invites", "errors"]);
  const navigation = useAppNavigation();
  return (
    <EmptyState picture="lock" title={t("closed.title")} message={t(`errors:${reasonFor(pool)}`)}>
      <Button
        kind="secondary"
        label={t("closed.back")}
        onPress={() => navigation.popTo("Pool", { poolId: pool.id })}
      />
    </EmptyState>
  );
}
