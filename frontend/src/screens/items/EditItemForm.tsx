import type { Item, ItemInput } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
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
import { useItemForm } from "./useItemForm";

export function EditItemForm({ item, pool }: { item: Item; pool: Pool }) {
  const { t } = useTranslation("items");
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  const goToCheckout = useGoToCheckout(pool.id);
  const [updateItem] = useUpdateItemMutation();
  const { form, value, quote } = useItemForm(pool, {
    name: item.name,
    declaredValue: item.raisedValue ?? item.declaredValue,
    photoUrls: item.photoUrls,
    serialNumber: item.serialNumber ?? "",
  });
  const saving = savingOf(item, value, quote.data);
  const replace = { amount: saving?.amount, currency: pool.currency };

  async function save(changes: ItemInput) {
    if (!saving) return;
    const amount = saving.effect === "andPayMore" ? saving.amount : 0;
    const saved = await updateItem({ id: item.id, body: { ...changes, amount } }).unwrap();
    if (saved.amountDue > 0) return goToCheckout();
    toast(t(saving.effect === "andRefund" ? "save.refunded" : "save.done", { replace }));
    navigation.goBack();
  }

  return (
    <Form form={form} onSubmit={save}>
      <LeaveGuard />
      <ItemFields control={form.control} pool={pool} />
      <PremiumCard pool={pool} value={value} quote={quote} />
      <SubmitButton disabled={!saving} label={t(`save.${saving?.effect ?? "only"}`, { replace })} />
    </Form>
  );
}
