import type { Books } from "@rainpot/contract/books";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../shared/i18n/useFormat";
import { Card } from "../../shared/ui/Card";
import { StepChart } from "../../shared/ui/charts/StepChart";
import { dailyFund } from "./dailyFund";

export function FundHistoryCard({ books: { history, currency } }: { books: Books }) {
  const { t } = useTranslation("books");
  const { day, money } = useFormat();
  const [first, ...later] = history;
  const last = later.at(-1);
  if (!first || !last) return null;

  const balances = dailyFund(history);
  const course = {
    from: first.day,
    to: last.day,
    first: first.balance,
    last: last.balance,
    peak: Math.max(...balances),
    currency,
  };
  return (
    <Card icon="chart" title={t("history.title")}>
      <StepChart
        description={t("history.description", { replace: course })}
        values={balances}
        labelOf={(amount) => money(amount, currency)}
        from={day(first.day)}
        to={day(last.day)}
      />
    </Card>
  );
}
