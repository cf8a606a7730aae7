import { sentenceValues, topicOf, type ActivityEntry } from "@rainpot/contract/activity";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../shared/i18n/useFormat";
import { useOpenPath } from "../../shared/routes/navigation";
import { IconTile } from "../../shared/ui/IconTile";
import { Inline } from "../../shared/ui/Inline";
import { Muted } from "../../shared/ui/Muted";
import { Row } from "../../shared/ui/Row";
import { StatusBadge } from "../../shared/ui/StatusBadge";

const ICONS = { pool: "pools", money: "wallet", claim: "claim" } as const;

export function ActivityRow({ entry, isNew }: { entry: ActivityEntry; isNew: boolean }) {
  const { t } = useTranslation(["activity", "events"]);
  const { language, moment } = useFormat();
  const openPath = useOpenPath();
  return (
    <Row
      leading={<IconTile icon={ICONS[topicOf(entry.type)]} tone={isNew ? "accent" : "neutral"} />}
      title={t(entry.type, { ns: "events", replace: sentenceValues(entry, language) })}
      titleVariant="bodyLarge"
      onPress={() => openPath(entry.path)}
    >
      <Inline spread>
        <Muted small>{`${entry.poolName} · ${moment(entry.createdAt)}`}</Muted>
        {isNew && <StatusBadge tone="accent" label={t("new")} />}
      </Inline>
    </Row>
  );
}
