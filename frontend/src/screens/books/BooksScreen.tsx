import type { Books, LedgerEntry } from "@rainpot/contract/books";
import { useTranslation } from "react-i18next";
import { useGetBooksQuery, useListLedgerInfiniteQuery } from "../../features/books/api";
import { BackToPool } from "../../features/pools/BackToPool";
import { useMemberName } from "../../shared/i18n/useMemberName";
import { useAppNavigation, type ScreenProps } from "../../shared/routes/navigation";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Heading } from "../../shared/ui/Heading";
import { PagedList } from "../../shared/ui/PagedList";
import { QueryScreen } from "../../shared/ui/QueryScreen";
import { DownloadsCard } from "./DownloadsCard";
import { EntryRow } from "./EntryRow";
import { FundHistoryCard } from "./FundHistoryCard";
import { TotalsCard } from "./TotalsCard";

function LedgerRow({ entry, books: { currency, timeZone } }: { entry: LedgerEntry; books: Books }) {
  const { t } = useTranslation("books");
  const nameOf = useMemberName();
  const navigation = useAppNavigation();
  const { balance, claimId } = entry;
  return (
    <EntryRow
      entry={entry}
      party={nameOf(entry.displayName)}
      currency={currency}
      timeZone={timeZone}
      note={t("balance", { balance, currency })}
      onPress={claimId ? () => navigation.navigate("Claim", { claimId }) : undefined}
    />
  );
}

function Summary({ books, poolId }: { books: Books; poolId: string }) {
  const { t } = useTranslation("books");
  return (
    <>
      <TotalsCard books={books} />
      <FundHistoryCard books={books} />
      <DownloadsCard pool={{ id: poolId, name: books.poolName }} />
      <Heading level={3}>{t("entries")}</Heading>
    </>
  );
}

export function BooksScreen({ route }: ScreenProps<"Books">) {
  const { t } = useTranslation("books");
  const id = route.params.poolId;
  const totals = useGetBooksQuery({ id });
  const ledger = useListLedgerInfiniteQuery({ id });
  const refetch = () => Promise.all([totals.refetch(), ledger.refetch()]);
  return (
    <QueryScreen query={{ ...totals, refetch }}>
      {(books) => (
        <PagedList
          query={{ ...ledger, refetch }}
          keyOf={({ position }) => String(position)}
          renderItem={(entry) => <LedgerRow entry={entry} books={books} />}
          header={books.lastPosition > 0 && <Summary books={books} poolId={id} />}
          empty={
            <EmptyState picture="books" title={t("empty.title")} message={t("empty.pool")}>
              <BackToPool poolId={id} />
            </EmptyState>
          }
        />
      )}
    </QueryScreen>
  );
}
