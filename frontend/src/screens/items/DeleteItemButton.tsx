import type { Item } from "@rainpot/contract/items";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteItemMutation } from "../../features/items/api";
import { ActionButton } from "../../shared/ui/ActionButton";
import { ConfirmDialog } from "../../shared/ui/ConfirmDialog";
import { useFeedback } from "../../shared/ui/feedback";

function moneyAtStake({ paidAt, paymentStatus }: Item) {
  if (paidAt) return "paid";
  return paymentStatus === "pending" ? "pending" : "unpaid";
}

export function DeleteItemButton({ item, onDeleted }: { item: Item; onDeleted: () => void }) {
  const { t } = useTranslation("items");
  const { toast } = useFeedback();
  const [deleteItem] = useDeleteItemMutation();
  const [asking, setAsking] = useState(false);

  async function remove() {
    await deleteItem({ id: item.id }).unwrap();
    toast(t("remove.done"));
    onDeleted();
  }

  return (
    <>
      <ActionButton
        kind="outlined"
        icon="delete"
        label={t("remove.action")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("remove.title", { name: item.name })}
          message={t(`remove.${moneyAtStake(item)}`, { replace: item })}
          confirmLabel={t("remove.confirm")}
          destructive
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
