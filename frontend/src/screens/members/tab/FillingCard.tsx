import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { MemberProgress } from "../../../features/pools/MemberProgress";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { Card } from "../../../shared/ui/Card";

/** How far a forming pool has come, for members other than its organizer. */
export function FillingCard({ pool }: { pool: Pool }) {
  const { t } = useTranslation("invites");
  const navigation = useAppNavigation();
  return (
    <Card>
      <MemberProgress pool={pool} />
      {pool.can.invite && (
        <Button
          icon="invite"
          label={t("title")}
          onPress={() => navigation.navigate("Invite", { poolId: pool.id })}
        />
      )}
    </Card>
  );
}
