import { useTranslation } from "react-i18next";
import { useOnline } from "../../shared/api/connection";
import { Notice } from "../../shared/ui/Notice";
import { QueryView, type QueryViewProps } from "../../shared/ui/QueryView";

/** A price inside a form. When it cannot be had, the price of an earlier input must not stay. */
export function QuoteView<Quote>({ query, children }: QueryViewProps<Quote>) {
  const { t } = useTranslation("pools");
  const online = useOnline();
  if (query.error && !online) return <Notice icon="offline" message={t("quoteOffline")} />;
  return (
    <QueryView query={query.error ? { ...query, data: undefined } : query}>{children}</QueryView>
  );
}
