import type { RosterPreview } from "@rainpot/contract/invites";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Card } from "../../../shared/ui/Card";
import { Disclosure } from "../../../shared/ui/Disclosure";
import { Muted } from "../../../shared/ui/Muted";
import { batchOf } from "./batch";

interface GroupProps {
  name: "skipped" | "alreadyMembers" | "alreadyInvited" | "later" | "now";
  lines: string[];
  /** How many there are in all, where `lines` holds only the first. */
  count?: number;
  open?: boolean;
}

function Group({ name, lines, count = lines.length, open }: GroupProps) {
  const { t } = useTranslation("invites", { keyPrefix: "roster.preview" });
  if (count === 0) return null;
  return (
    <Card>
      <Disclosure title={t("group", { name: t(name), count })} initiallyOpen={open}>
        <Text variant="bodyLarge" selectable>
          {lines.join("\n")}
        </Text>
        {count > lines.length && <Muted>{t("more", { count: count - lines.length })}</Muted>}
      </Disclosure>
    </Card>
  );
}

export function ListContents({ list }: { list: RosterPreview }) {
  const { t } = useTranslation("invites", { keyPrefix: "roster.preview" });
  const { now, later } = batchOf(list);
  const skipped = list.skippedRows.map((row) => t("row", row));
  return (
    <>
      <Group name="skipped" lines={skipped} count={list.skippedRowCount} open />
      <Group name="alreadyMembers" lines={list.alreadyMembers} />
      <Group name="alreadyInvited" lines={list.alreadyInvited} />
      <Group name="later" lines={later} />
      <Group name="now" lines={now} open />
      {list.repeats > 0 && <Muted>{t("repeats", { count: list.repeats })}</Muted>}
    </>
  );
}
