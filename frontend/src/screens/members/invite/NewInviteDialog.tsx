import { newInvite } from "@rainpot/contract/invites";
import type { Pool } from "@rainpot/contract/pools";
import { formatInviteCode } from "@rainpot/rules/invites";
import { useTranslation } from "react-i18next";
import { useCreateInviteMutation } from "../../../features/invites/api";
import { FormDialog } from "../../../shared/forms/FormDialog";
import { NumberField } from "../../../shared/forms/NumberField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useFeedback } from "../../../shared/ui/feedback";

export function NewInviteDialog({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { t } = useTranslation("invites");
  const { toast } = useFeedback();
  const [createInvite] = useCreateInviteMutation();
  const form = useSchemaForm(newInvite, {});
  return (
    <FormDialog
      title={t("create.title")}
      form={form}
      submitLabel={t("create.submit")}
      onSubmit={async (body) => {
        const { code } = await createInvite({ id: pool.id, body }).unwrap();
        toast(t("create.done", { code: formatInviteCode(code) }));
      }}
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
