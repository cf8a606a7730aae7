import type { Pool } from "@rainpot/contract/pools";
import { fullPayout } from "@rainpot/rules/claims";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { QuoteView } from "../../features/pools/QuoteView";
import { useFormat } from "../../shared/i18n/useFormat";
import { Figures } from "../../shared/ui/Figures";
import { Notice } from "../../shared/ui/Notice";
import { Stack } from "../../shared/ui/Stack";
import { useCoverFacts } from "./useCoverFacts";
import type { QuotedValue } from "./useItemQuote";

export function PremiumCard({ pool, value, quote }: QuotedValue & { pool: Pool }) {
  const { t } = useTranslation("items");
  const { money } = useFormat();
  const coverFacts = useCoverFacts(pool);
  // The first digit is shown without waiting for the figures that it brings.
  const showsExample = useDeferredValue(value === undefined);
  return (
    <Stack aria-live="polite">
      <QuoteView query={quote}>
        {(quoted) =>
          showsExample ? (
            <Notice message={t("quote.example", { replace: quoted })} />
          ) : (
            <Figures
              headline={{
                label: t("quote.premium"),
                value: money(quoted.premium, quoted.currency),
                note: t("quote.paidOnce", { replace: quoted }),
              }}
              figures={[
                {
                  label: t("quote.payout"),
                  value: money(fullPayout(quoted.declaredValue), quoted.currency),
                },
                ...coverFacts(quoted),
              ]}
            />
          )
        }
      </QuoteView>
    </Stack>
  );
}
