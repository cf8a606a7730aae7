import type { ItemInput } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useAddItemMutation } from "../../features/items/api";
import { takesItems } from "../../features/items/itemState";
import { useGetPoolQuery } from "../../features/pools/api";
import { BackToPool } from "../../features/pools/BackToPool";
import { Form } from "../../shared/forms/Form";
import { LeaveGuard } from "../../shared/forms/LeaveGuard";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import type { ScreenProps } from "../../shared/routes/navigation";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Muted } from "../../shared/ui/Muted";
import { QueryPage } from "../../shared/ui/QueryPage";
import { ItemFields } from "./ItemFields";
import { PremiumCard } from "./PremiumCard";
import { useGoToCheckout } from "./useGoToCheckout";
import { useItemForm, type ItemForm } from "./useItemForm";
import { useItemQuote } from "./useItemQuote";

function LivePremium({ form, pool }: { form: ItemForm; pool: Pool }) {
  return <PremiumCard pool={pool} {...useItemQuote(form, pool)} />;
}

function NewItemForm({ pool }: { pool: Pool }) {
  const { t } = useTranslation("items");
  const form = useItemForm(pool, { name: "", photoUrls: [], serialNumber: "" });
  const [addItem] = useAddItemMutation();
  const goToCheckout = useGoToCheckout(pool.id);

  async function add(body: ItemInput) {
    await addItem({ id: pool.id, body }).unwrap();
    goToCheckout();
  }

  return (
    <Form form={form} onSubmit={add}>
      <LeaveGuard />
      <ItemFields control={form.control} pool={pool} />
      <LivePremium form={form} pool={pool} />
      <SubmitButton label={t("save.andPay")} />
      <Muted small centered>
        {t("save.next")}
      </Muted>
    </Form>
  );
}

export function AddItemScreen({ route }: ScreenProps<"AddItem">) {
  const { t } = useTranslation(["items", "errors"]);
  const query = useGetPoolQuery({ id: route.params.poolId });
  return (
    <QueryPage query={query}>
      {(pool) =>
        takesItems(pool) ? (
          <NewItemForm pool={pool} />
        ) : (
          <EmptyState picture="item" title={t("tooLate")} message={t("errors:no_cover_left")}>
            <BackToPool poolId={pool.id} />
          </EmptyState>
        )
      }
    </QueryPage>
  );
}
