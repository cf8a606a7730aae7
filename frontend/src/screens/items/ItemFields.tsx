import { MAX_ITEM_PHOTOS } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { PhotoField } from "../../features/photos/PhotoField";
import { AmountField } from "../../shared/forms/AmountField";
import { TextField } from "../../shared/forms/TextField";
import { Card } from "../../shared/ui/Card";
import type { ItemForm } from "./useItemForm";

export function ItemFields({ control, pool }: { control: ItemForm["control"]; pool: Pool }) {
  const { t } = useTranslation("items");
  return (
    <Card>
      <TextField control={control} name="name" label={t("fields.name")} autoComplete="off" />
      <AmountField
        control={control}
        name="declaredValue"
        currency={pool.currency}
        label={t("fields.value")}
        hint={t("fields.valueHint", { replace: pool })}
      />
      <PhotoField
        control={control}
        name="photoUrls"
        max={MAX_ITEM_PHOTOS}
        label={t("fields.photos")}
        hint={t("fields.photosHint")}
      />
      <TextField
        control={control}
        name="serialNumber"
        label={t("fields.optionalSerialNumber")}
        hint={t("fields.serialNumberHint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Card>
  );
}
