import { quoteRequest, type Quote, type QuoteRequest } from "@rainpot/contract/outlook";
import { MAX_TARGET_MEMBERS } from "@rainpot/rules/lifecycle";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { memo, useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useGetQuoteQuery } from "../../../features/outlook/api";
import { StartOutlook } from "../../../features/outlook/StartOutlook";
import { QuoteView } from "../../../features/pools/QuoteView";
import { NumberField } from "../../../shared/forms/NumberField";
import { useSettled } from "../../../shared/forms/useSettled";
import { useFormat } from "../../../shared/i18n/useFormat";
import { Figures } from "../../../shared/ui/Figures";
import { Notice } from "../../../shared/ui/Notice";
import { Stack } from "../../../shared/ui/Stack";
import type { PoolControl } from "./usePoolForm";

function Price({ quote }: { quote: Quote }) {
  const { t } = useTranslation("pools");
  const { money, number, percent } = useFormat();
  return (
    <Stack aria-live="polite">
      <Figures
        headline={{
          label: t("create.premiumFor", { replace: quote }),
          value: money(quote.premium, quote.currency),
          note: t("create.paidOnce", { replace: quote }),
        }}
        figures={[
          { label: t("create.rate"), value: percent(quote.premiumRate) },
          { label: t("create.minMembers"), value: number(quote.minMembers) },
        ]}
      />
    </Stack>
  );
}

interface TargetProps {
  control: PoolControl;
  cover: QuoteRequest;
  quote: Quote;
}

function Target({ control, cover, quote }: TargetProps) {
  const { t } = useTranslation("pools");
  const members = useSettled(useWatch({ control, name: "targetMembers" })) ?? 0;
  const aimsHigher = members > quote.minMembers && members <= MAX_TARGET_MEMBERS;
  const atTarget = useGetQuoteQuery(aimsHigher ? { body: { ...cover, members } } : skipToken);
  // The chart follows the price, in steps that a keystroke can interrupt.
  const start = useDeferredValue(aimsHigher && atTarget.isSuccess ? atTarget.data : quote);
  return (
    <StartOutlook start={start} basis={start}>
      <NumberField
        control={control}
        name="targetMembers"
        label={t("fields.target")}
        hint={t("fields.targetHint", { minMembers: quote.minMembers })}
      />
    </StartOutlook>
  );
}

/** Its chart is too slow to be drawn again at every keystroke in the cap. */
const QuoteFor = memo(function QuoteFor({
  control,
  ...cover
}: QuoteRequest & { control: PoolControl }) {
  return (
    <QuoteView query={useGetQuoteQuery({ body: cover })}>
      {(quote) => (
        <>
          <Price quote={quote} />
          <Target control={control} cover={cover} quote={quote} />
        </>
      )}
    </QuoteView>
  );
});

export function LiveQuote({ control }: { control: PoolControl }) {
  const { t } = useTranslation("pools");
  const [category, periodMonths, currency, coverCap] = useWatch({
    control,
    name: ["category", "periodMonths", "currency", "coverCap"],
  });
  // A cap means nothing without its currency, so the two wait together.
  const cover = quoteRequest.safeParse({
    category,
    periodMonths,
    currency: useSettled(currency),
    coverCap: useSettled(coverCap),
  }).data;

  if (!cover) return <Notice message={t("create.needsCap")} />;
  return <QuoteFor control={control} {...cover} />;
}
