import { newInvite } from "@rainpot/contract/invites";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useCreateInviteMutation } from "../../../features/invites/api";
import { FormDialog } from "../../../shared/forms/FormDialog";
import { NumberField } from "../../../shared/forms/NumberField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";

export function NewInviteDialog({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { t } = useTranslation("invites");
  const [createInvite] = useCreateInviteMutation();
  const form = useSchemaForm(newInvite, {});
  return (
    <FormDialog
      title={t("create.title")}
      form={form}
      submitLabel={t("create.submit")}
      onSubmit={(body) => createInvite({ id: pool.id, body }).unwrap()}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="uses"
        label={t("create.uses")}
        hint={t("create.usesHint")}
      />
      <NumberField
        control={form.control}
        name="days"
        label={t("create.days")}
        hint={t("create.daysHint", { deadline: pool.formingDeadline, timeZone: pool.timeZone })}
      />
    </FormDialog>
  );
}
