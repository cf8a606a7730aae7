import type { PoolProgress } from "@rainpot/contract/members";
import type { Pool } from "@rainpot/contract/pools";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useRemindUnpaidMutation } from "../../../features/members/api";
import { MemberProgress } from "../../../features/pools/MemberProgress";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { space } from "../../../shared/theme/metrics";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Button } from "../../../shared/ui/Button";
import { ButtonRow } from "../../../shared/ui/ButtonRow";
import { Card } from "../../../shared/ui/Card";
import { useFeedback } from "../../../shared/ui/feedback";
import { Heading } from "../../../shared/ui/Heading";
import { Muted } from "../../../shared/ui/Muted";
import { Stack } from "../../../shared/ui/Stack";
import { standingOf } from "./headcount";

interface Props {
  pool: Pool;
  progress: PoolProgress;
}

function RemindButton({ pool, progress }: Props) {
  const { t } = useTranslation("members");
  const { toast } = useFeedback();
  const [remindUnpaid] = useRemindUnpaidMutation();
  const resting = progress.nextReminderAt !== null;

  async function remind() {
    const { reminded } = await remindUnpaid({ id: pool.id }).unwrap();
    toast(t("reminder.sent", { count: reminded }));
  }

  return (
    <ActionButton
      kind="outlined"
      icon="bell"
      label={resting ? t("reminder.resting") : t("reminder.send", { count: progress.remindable })}
      disabled={resting}
      onPress={remind}
    />
  );
}

export const HeadcountCard = memo(function HeadcountCard({ pool, progress }: Props) {
  const { t } = useTranslation(["members", "invites"]);
  const navigation = useAppNavigation();
  const standing = standingOf(pool.status, progress);
  if (!standing) return null;

  const { payBy, daysLeft, remindable, nextReminderAt } = progress;
  const open = (screen: "Invite" | "Roster") => navigation.navigate(screen, { poolId: pool.id });
  return (
    <Card>
      <Stack gap={space.xs} aria-live="polite">
        <Heading>{t(`standing.${standing.kind}`, { count: standing.count })}</Heading>
        <Muted>
          {t("standing.daysLeft", { count: daysLeft ?? 0, payBy, timeZone: pool.timeZone })}
        </Muted>
      </Stack>
      {pool.status === "forming" && <MemberProgress pool={pool} />}
      {(pool.can.invite || remindable > 0) && (
        <ButtonRow>
          {pool.can.invite && (
            <Button icon="invite" label={t("invites:title")} onPress={() => open("Invite")} />
          )}
          {pool.can.manageMembers && (
            <Button
              kind="secondary"
              icon="mail"
              label={t("invites:roster.title")}
              onPress={() => open("Roster")}
            />
          )}
          {remindable > 0 && <RemindButton pool={pool} progress={progress} />}
        </ButtonRow>
      )}
      {remindable > 0 && nextReminderAt !== null && (
        <Muted small>{t("reminder.next", { when: nextReminderAt })}</Muted>
      )}
    </Card>
  );
});
