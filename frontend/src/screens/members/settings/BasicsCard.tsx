import { poolChanges, type Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useUpdatePoolMutation } from "../../../features/members/api";
import { PoolDescriptionField, PoolNameField } from "../../../features/pools/fields";
import { useOnline } from "../../../shared/api/connection";
import { FormDialog } from "../../../shared/forms/FormDialog";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Card } from "../../../shared/ui/Card";
import { useFeedback } from "../../../shared/ui/feedback";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { SwitchRow } from "../../../shared/ui/SwitchRow";
import { DialogRow } from "./DialogRow";

const nameAndDescription = poolChanges.pick({ name: true, description: true }).required();

function DetailsDialog({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { t } = useTranslation("poolSettings");
  const { toast } = useFeedback();
  const [updatePool] = useUpdatePoolMutation();
  const form = useSchemaForm(nameAndDescription, {
    name: pool.name,
    description: pool.description,
  });
  return (
    <FormDialog
      title={t("details")}
      form={form}
      submitLabel={t("save")}
      onSubmit={async (body) => {
        await updatePool({ id: pool.id, body }).unwrap();
        toast(t("saved"));
      }}
      onClose={onClose}
    >
      <PoolNameField control={form.control} />
      <PoolDescriptionField control={form.control} />
    </FormDialog>
  );
}

function MembersMayInviteRow({ pool }: { pool: Pool }) {
  const { t } = useTranslation("pools");
  const { toastError } = useFeedback();
  const online = useOnline();
  const [updatePool] = useUpdatePoolMutation();
  return (
    <SwitchRow
      label={t("fields.membersMayInvite")}
      description={t("fields.membersMayInviteHint")}
      value={pool.membersMayInvite}
      disabled={!online}
      onChange={(membersMayInvite) =>
        void updatePool({ id: pool.id, body: { membersMayInvite } }).unwrap().catch(toastError)
      }
    />
  );
}

export function BasicsCard({ pool }: { pool: Pool }) {
  const { t } = useTranslation(["poolSettings", "errors"]);
  const navigation = useAppNavigation();
  const { edit, editTerms, manageMembers } = pool.can;
  return (
    <Card title={t("about")}>
      {edit && (
        <DialogRow icon="edit" title={t("details")} subtitle={pool.name}>
          {(close) => <DetailsDialog pool={pool} onClose={close} />}
        </DialogRow>
      )}
      <MenuRow
        icon="document"
        title={t("terms.title")}
        subtitle={edit ? t(editTerms ? "terms.open" : "errors:terms_locked") : undefined}
        onPress={() => navigation.navigate("PoolTerms", { poolId: pool.id })}
      />
      {manageMembers && <MembersMayInviteRow pool={pool} />}
    </Card>
  );
}
