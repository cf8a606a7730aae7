import type { Item, ItemInput } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useImperativeHandle, useRef, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateItemMutation } from "../../features/items/api";
import { Form } from "../../shared/forms/Form";
import { LeaveGuard } from "../../shared/forms/LeaveGuard";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useAppNavigation } from "../../shared/routes/navigation";
import { useFeedback } from "../../shared/ui/feedback";
import { ItemFields } from "./ItemFields";
import { PremiumCard } from "./PremiumCard";
import { savingOf } from "./saving";
import { useGoToCheckout } from "./useGoToCheckout";
import { useItemForm, type ItemForm } from "./useItemForm";
import { useItemQuote } from "./useItemQuote";

type Offer = ReturnType<typeof savingOf>;

interface Props {
  item: Item;
  pool: Pool;
}

interface PremiumProps extends Props {
  form: ItemForm;
  /** Is given what the button says that saving would cost or refund. */
  offerRef: Ref<Offer>;
}

function PremiumAndButton({ item, pool, form, offerRef }: PremiumProps) {
  const { t } = useTranslation("items");
  const { value, quote } = useItemQuote(form, pool);
  const saving = savingOf(item, value, quote.data);
  useImperativeHandle(offerRef, () => saving);
  const replace = { amount: saving?.amount, currency: pool.currency };
  return (
    <>
      <PremiumCard pool={pool} value={value} quote={quote} />
      <SubmitButton disabled={!saving} label={t(`save.${saving?.effect ?? "only"}`, { replace })} />
    </>
  );
}

export function EditItemForm({ item, pool }: Props) {
  const { t } = useTranslation("items");
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  const goToCheckout = useGoToCheckout(pool.id);
  const [updateItem] = useUpdateItemMutation();
  const form = useItemForm(pool, {
    name: item.name,
    declaredValue: item.raisedValue ?? item.declaredValue,
    photoUrls: item.photoUrls,
    serialNumber: item.serialNumber ?? "",
  });
  const offer = useRef<Offer>(undefined);

  async function save(changes: ItemInput) {
    const saving = offer.current;
    if (!saving) return;
    const amount = saving.effect === "andPayMore" ? saving.amount : 0;
    const saved = await updateItem({ id: item.id, body: { ...changes, amount } }).unwrap();
    if (saved.amountDue > 0) return goToCheckout();
    const replace = { amount: saving.amount, currency: pool.currency };
    toast(t(saving.effect === "andRefund" ? "save.refunded" : "save.done", { replace }));
    navigation.goBack();
  }

  return (
    <Form form={form} onSubmit={save}>
      <LeaveGuard />
      <ItemFields control={form.control} pool={pool} />
      <PremiumAndButton offerRef={offer} form={form} item={item} pool={pool} />
    </Form>
  );
}
