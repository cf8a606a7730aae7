import type { Books } from "@rainpot/contract/books";
import { isFinished } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useFormat } from "../../shared/i18n/useFormat";
import { Facts } from "../../shared/ui/Facts";
import { Figures } from "../../shared/ui/Figures";

export function TotalsCard({ books }: { books: Books }) {
  const { t } = useTranslation("books", { keyPrefix: "totals" });
  const { money } = useFormat();
  const figure = (label: string, amount: number) => ({
    label,
    value: money(amount, books.currency),
  });
  const finished = isFinished(books.status);
  return (
    <Figures
      headline={{ ...figure(t("fund"), books.fundBalance), note: books.poolName }}
      figures={[
        figure(t("premiums"), books.premiums),
        figure(t("payouts"), books.payouts),
        figure(t("refunds"), books.refunds),
      ]}
    >
      <Divider />
      <Facts
        facts={[
          !finished && figure(t("reserved"), books.reserved),
          figure(t(finished ? "lapsed" : "shortfall"), books.shortfall),
          books.pendingTransfers > 0 && figure(t("pending"), books.pendingTransfers),
          books.failedTransfers > 0 && figure(t("failed"), books.failedTransfers),
        ]}
      />
    </Figures>
  );
}
