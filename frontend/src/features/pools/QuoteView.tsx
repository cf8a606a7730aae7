import { useTranslation } from "react-i18next";
import { toApiError } from "../../shared/api/apiError";
import { useOnline } from "../../shared/api/connection";
import { ActionButton } from "../../shared/ui/ActionButton";
import { Notice } from "../../shared/ui/Notice";
import { QueryView, type QueryViewProps } from "../../shared/ui/QueryView";

/** A price inside a form. When it cannot be had, the price of an earlier input must not stay. */
export function QuoteView<Quote>({ query, children }: QueryViewProps<Quote>) {
  const { t } = useTranslation(["pools", "ui"]);
  const online = useOnline();
  if (!query.error) return <QueryView query={query}>{children}</QueryView>;
  if (!online) return <Notice icon="offline" message={t("quoteOffline")} />;
  return (
    <Notice tone="accent" title={t("quoteFailed")} message={toApiError(query.error).message}>
      <ActionButton kind="outlined" icon="refresh" label={t("ui:retry")} onPress={query.refetch} />
    </Notice>
  );
}
