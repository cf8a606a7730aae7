import {
  CLAIM_DESCRIPTION_LENGTH,
  CLAIM_TYPES,
  MAX_CLAIM_PHOTOS,
  newClaim,
  type ClaimableItem,
  type NewClaim,
} from "@rainpot/contract/claims";
import type { CoverTerms } from "@rainpot/contract/pools";
import { PAYOUT_PERCENT, VOTING_HOURS } from "@rainpot/rules/claims";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFileClaimMutation } from "../../../features/claims/api";
import { PhotoField } from "../../../features/photos/PhotoField";
import { TermsCard } from "../../../features/terms/TermsCard";
import { AmountField } from "../../../shared/forms/AmountField";
import { ChipsField } from "../../../shared/forms/ChipsField";
import { ChoiceField } from "../../../shared/forms/ChoiceField";
import { DateField } from "../../../shared/forms/DateField";
import { Form } from "../../../shared/forms/Form";
import { LeaveGuard } from "../../../shared/forms/LeaveGuard";
import { SubmitButton } from "../../../shared/forms/SubmitButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Card } from "../../../shared/ui/Card";
import { useFeedback } from "../../../shared/ui/feedback";
import { Muted } from "../../../shared/ui/Muted";
import { ExpectedPayout } from "./ExpectedPayout";

interface Props {
  poolId: string;
  currency: string;
  terms: CoverTerms;
  items: ClaimableItem[];
  itemId?: string;
}

export function ClaimForm({ poolId, currency, terms, items, itemId }: Props) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  const { celebrate } = useFeedback();
  const [fileClaim] = useFileClaimMutation();

  const preselected = items.find(({ id }) => id === itemId || (!itemId && items.length === 1));
  const form = useSchemaForm(newClaim, {
    itemId: preselected?.id,
    description: "",
    policeReference: "",
    photoUrls: [],
  });
  const { control } = form;
  const [chosenId, type] = useWatch({ control, name: ["itemId", "type"] });
  const item = items.find(({ id }) => id === chosenId);

  async function submit(body: NewClaim) {
    const claim = await fileClaim({ id: poolId, body }).unwrap();
    celebrate(t("filing.filed"));
    navigation.replace("Claim", { claimId: claim.id });
  }

  return (
    <Form form={form} onSubmit={submit}>
      <LeaveGuard />
      <Card title={t("filing.incident")} icon="claim">
        <ChoiceField
          control={control}
          name="itemId"
          label={t("facts.item")}
          options={items.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <ChipsField
          control={control}
          name="type"
          label={t("facts.type")}
          options={CLAIM_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
        />
        {item && (
          <DateField
            control={control}
            name="incidentDate"
            label={t("facts.date")}
            min={item.earliestDate}
            max={item.latestDate}
          />
        )}
        <TextField
          control={control}
          name="description"
          label={t("filing.description")}
          hint={t("filing.descriptionHint", { min: CLAIM_DESCRIPTION_LENGTH.min })}
          maxCharacters={CLAIM_DESCRIPTION_LENGTH.max}
          multiline
        />
        <AmountField
          control={control}
          name="amountRequested"
          label={t("filing.amount")}
          hint={
            item &&
            t("filing.amountHint", {
              coverLeft: item.coverLeft,
              currency,
              percent: 100 - PAYOUT_PERCENT,
            })
          }
          currency={currency}
        />
        {item && <ExpectedPayout coverLeft={item.coverLeft} currency={currency} />}
      </Card>
      <Card title={t("evidence.title")} icon="camera">
        {terms.evidence ? <Muted>{terms.evidence}</Muted> : null}
        <PhotoField
          control={control}
          name="photoUrls"
          label={t("filing.photos")}
          hint={type === "damage" ? undefined : t("filing.photosHint")}
          max={MAX_CLAIM_PHOTOS}
        />
        <TextField
          control={control}
          name="policeReference"
          label={t("filing.policeReference")}
          hint={t("filing.policeReferenceHint")}
          autoCorrect={false}
        />
      </Card>
      <TermsCard terms={terms} folded />
      <Muted>{t("filing.whatNext", { hours: VOTING_HOURS })}</Muted>
      <SubmitButton icon="send" label={t("filing.submit")} />
    </Form>
  );
}
