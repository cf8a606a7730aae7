import {
  entryNameOf,
  entryNames,
  entryStatusNames,
  type LedgerEntry,
  type StatementEntry,
} from "@rainpot/contract/books";
import { useFormat } from "../../shared/i18n/useFormat";
import { DateTile } from "../../shared/ui/DateTile";
import { MoneyText } from "../../shared/ui/MoneyText";
import { Row } from "../../shared/ui/Row";
import { StatusBadge } from "../../shared/ui/StatusBadge";

const STATUS_TONES = { pending: "neutral", failed: "negative" } as const;

interface Props {
  entry: LedgerEntry | StatementEntry;
  /** Whom the money came from, or went to. */
  party: string;
  currency: string;
  timeZone: string;
  note?: string;
  onPress?: () => void;
}

export function EntryRow({ entry, party, currency, timeZone, note, onPress }: Props) {
  const { language } = useFormat();
  const { amount, itemName, status } = entry;
  const name = entryNames[entryNameOf(entry)][language];
  return (
    <Row
      leading={<DateTile date={entry.createdAt} timeZone={timeZone} />}
      title={party}
      subtitle={itemName ? `${name} · ${itemName}` : name}
      trailing={
        <MoneyText
          amount={amount}
          currency={currency}
          direction={amount < 0 ? "out" : "in"}
          caption={note}
        />
      }
      onPress={onPress}
    >
      {status !== "paid" && (
        <StatusBadge
          icon={status}
          tone={STATUS_TONES[status]}
          label={entryStatusNames[status][language]}
        />
      )}
    </Row>
  );
}
