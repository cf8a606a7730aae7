import { poolChanges, type Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useUpdatePoolMutation } from "../../../features/members/api";
import { useGetPoolQuery } from "../../../features/pools/api";
import { TermsFields } from "../../../features/pools/fields";
import { TermsCard } from "../../../features/terms/TermsCard";
import { Form } from "../../../shared/forms/Form";
import { LeaveGuard } from "../../../shared/forms/LeaveGuard";
import { SubmitButton } from "../../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useAppNavigation, type ScreenProps } from "../../../shared/routes/navigation";
import { Card } from "../../../shared/ui/Card";
import { useFeedback } from "../../../shared/ui/feedback";
import { Muted } from "../../../shared/ui/Muted";
import { QueryPage } from "../../../shared/ui/QueryPage";

const newTerms = poolChanges.pick({ terms: true });

function TermsForm({ pool }: { pool: Pool }) {
  const { t } = useTranslation("poolSettings");
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  const [updatePool] = useUpdatePoolMutation();
  const form = useSchemaForm(newTerms, { terms: pool.terms });
  return (
    <Form
      form={form}
      onSubmit={async (body) => {
        await updatePool({ id: pool.id, body }).unwrap();
        toast(t("saved"));
        navigation.popTo("PoolSettings", { poolId: pool.id });
      }}
    >
      <LeaveGuard />
      <Card>
        <Muted>{t("terms.open")}</Muted>
        <TermsFields control={form.control} />
      </Card>
      <SubmitButton label={t("save")} />
    </Form>
  );
}

export function PoolTermsScreen({ route }: ScreenProps<"PoolTerms">) {
  return (
    <QueryPage query={useGetPoolQuery({ id: route.params.poolId })}>
      {(pool) =>
        pool.can.editTerms ? (
          // The copy saved on the device shows first, and may hold older terms.
          <TermsForm key={JSON.stringify(pool.terms)} pool={pool} />
        ) : (
          <TermsCard terms={pool.terms} />
        )
      }
    </QueryPage>
  );
}
