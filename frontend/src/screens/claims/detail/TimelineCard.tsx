import type { TimelineEntry } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../shared/i18n/useFormat";
import { Card } from "../../../shared/ui/Card";
import { Timeline } from "../../../shared/ui/Timeline";
import { STATUS_LOOKS, type Look } from "../statusLooks";

const LOOKS: Record<TimelineEntry["kind"], Look> = {
  ...STATUS_LOOKS,
  filed: { tone: "primary", icon: "claim" },
  question_asked: { tone: "primary", icon: "help" },
  statement_added: { tone: "primary", icon: "discussion" },
  juror_stood_aside: { tone: "neutral", icon: "removeMember" },
  extended: { tone: "neutral", icon: "clock" },
  payout_arrived: STATUS_LOOKS.paid,
  appealed: { tone: "primary", icon: "appeal" },
};

export function TimelineCard({ entries }: { entries: TimelineEntry[] }) {
  const { t } = useTranslation("claims");
  const { moment } = useFormat();
  const steps = entries.map(({ kind, at }) => ({
    ...LOOKS[kind],
    title: t(`timeline.${kind}`),
    detail: moment(at),
  }));
  return (
    <Card title={t("timeline.title")} icon="clock">
      <Timeline steps={steps} />
    </Card>
  );
}
