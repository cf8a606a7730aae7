import type { StatementTotals } from "@rainpot/contract/books";
import { useTranslation } from "react-i18next";
import {
  useGetStatementTotalsQuery,
  useListStatementInfiniteQuery,
} from "../../features/books/api";
import { MandateCard } from "../../features/mandate/MandateCard";
import { useFormat } from "../../shared/i18n/useFormat";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Figures } from "../../shared/ui/Figures";
import { Heading } from "../../shared/ui/Heading";
import { HomeButton } from "../../shared/ui/HomeButton";
import { PagedList } from "../../shared/ui/PagedList";
import { QueryScreen } from "../../shared/ui/QueryScreen";
import { EntryRow } from "./EntryRow";
import { FailedTransfer } from "./FailedTransfer";

function Summary({ currencies, failedTransfers }: StatementTotals) {
  const { t } = useTranslation("books");
  const { money } = useFormat();
  return (
    <>
      {failedTransfers.map((transfer) => (
        <FailedTransfer key={transfer.id} transfer={transfer} />
      ))}
      {failedTransfers.length > 0 && <MandateCard />}
      {currencies.map(({ currency, premiums, payouts, refunds }) => {
        const cost = premiums - payouts - refunds;
        return (
          <Figures
            key={currency}
            headline={{
              label: t(cost < 0 ? "mine.gain" : "mine.cost"),
              value: money(Math.abs(cost), currency),
            }}
            figures={[
              { label: t("totals.premiums"), value: money(premiums, currency) },
              { label: t("totals.payouts"), value: money(payouts, currency) },
              { label: t("totals.refunds"), value: money(refunds, currency) },
            ]}
          />
        );
      })}
      <Heading level={3}>{t("entries")}</Heading>
    </>
  );
}

export function MyMoneyScreen() {
  const { t } = useTranslation("books");
  const totals = useGetStatementTotalsQuery();
  const statement = useListStatementInfiniteQuery();
  const refetch = () => Promise.all([totals.refetch(), statement.refetch()]);
  return (
    <QueryScreen query={{ ...totals, refetch }}>
      {(summary) => (
        <PagedList
          query={{ ...statement, refetch }}
          keyOf={({ poolId, position }) => `${poolId} ${position}`}
          renderItem={(entry) => (
            <EntryRow
              entry={entry}
              party={entry.poolName}
              currency={entry.currency}
              timeZone={entry.timeZone}
            />
          )}
          header={summary.currencies.length > 0 && <Summary {...summary} />}
          empty={
            <EmptyState picture="books" title={t("empty.title")} message={t("empty.mine")}>
              <HomeButton />
            </EmptyState>
          }
        />
      )}
    </QueryScreen>
  );
}
