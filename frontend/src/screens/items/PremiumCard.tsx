import type { Pool } from "@rainpot/contract/pools";
import { fullPayout } from "@rainpot/rules/claims";
import { useTranslation } from "react-i18next";
import { QuoteView } from "../../features/pools/QuoteView";
import { useFormat } from "../../shared/i18n/useFormat";
import { Figures } from "../../shared/ui/Figures";
import { Notice } from "../../shared/ui/Notice";
import { Stack } from "../../shared/ui/Stack";
import { useCoverFacts } from "./useCoverFacts";
import type { ItemForm } from "./useItemForm";

export function PremiumCard({ pool, value, quote }: Omit<ItemForm, "form"> & { pool: Pool }) {
  const { t } = useTranslation("items");
  const { money } = useFormat();
  const coverFacts = useCoverFacts(pool);
  return (
    <Stack aria-live="polite">
      <QuoteView query={quote}>
        {(quoted) =>
          value === undefined ? (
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
