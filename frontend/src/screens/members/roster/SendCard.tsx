import { MAILED_INVITES_PER_DAY } from "@rainpot/rules/invites";
import { useTranslation } from "react-i18next";
import { useInviteRosterMutation } from "../../../features/invites/api";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Button } from "../../../shared/ui/Button";
import { ButtonRow } from "../../../shared/ui/ButtonRow";
import { useFeedback } from "../../../shared/ui/feedback";
import { Notice } from "../../../shared/ui/Notice";
import { PositionCard } from "../../../shared/ui/PositionCard";
import { batchOf, type CheckedList } from "./batch";

interface Props {
  poolId: string;
  list: CheckedList;
  maySend: boolean;
  onDiscard: () => void;
}

export function SendCard({ poolId, list, maySend, onDiscard }: Props) {
  const { t } = useTranslation("invites", { keyPrefix: "roster" });
  const { celebrate } = useFeedback();
  const navigation = useAppNavigation();
  const [inviteRoster] = useInviteRosterMutation();
  const { verdict, now, later } = batchOf(list);
  const count = now.length;

  async function send() {
    const { invited } = await inviteRoster({ id: poolId, body: { emails: now } }).unwrap();
    celebrate(t("preview.sent", { count: invited }));
    navigation.popTo("Pool", { poolId, screen: "Members" });
  }

  return (
    <PositionCard
      icon="mail"
      tone={count > 0 ? "primary" : "neutral"}
      title={t(`preview.${verdict}`, { count })}
      detail={list.source}
    >
      {later.length > 0 && (
        <Notice
          tone="accent"
          title={t("limit.title", { max: MAILED_INVITES_PER_DAY })}
          message={t("limit.message")}
        >
          <Button
            kind="outlined"
            label={t("limit.action")}
            onPress={() => navigation.navigate("Invite", { poolId })}
          />
        </Notice>
      )}
      <ButtonRow>
        {count > 0 && (
          <ActionButton
            icon="send"
            label={t("preview.send", { count })}
            disabled={!maySend}
            onPress={send}
          />
        )}
        <Button kind="outlined" label={t("preview.change")} onPress={onDiscard} />
      </ButtonRow>
    </PositionCard>
  );
}
