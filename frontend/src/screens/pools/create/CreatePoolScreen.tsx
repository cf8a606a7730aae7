import type { NewPool } from "@rainpot/contract/pools";
import { FORMING_DAYS } from "@rainpot/rules/lifecycle";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreatePoolMutation } from "../../../features/pools/api";
import {
  MembersMayInviteField,
  PoolDescriptionField,
  PoolNameField,
  TermsFields,
} from "../../../features/pools/fields";
import { Form } from "../../../shared/forms/Form";
import { LeaveGuard } from "../../../shared/forms/LeaveGuard";
import { SubmitButton } from "../../../shared/forms/SubmitButton";
import type { ScreenProps } from "../../../shared/routes/navigation";
import { Card } from "../../../shared/ui/Card";
import { Disclosure } from "../../../shared/ui/Disclosure";
import { Muted } from "../../../shared/ui/Muted";
import { Page } from "../../../shared/ui/Page";
import { CoverFields } from "./CoverFields";
import { LiveQuote } from "./LiveQuote";
import { usePoolForm, type PoolControl } from "./usePoolForm";

function FinePrint({ control }: { control: PoolControl }) {
  const { t } = useTranslation("pools");
  const { errors, submitCount } = useFormState({ control });
  return (
    <Card>
      {/* A mistake in the folded terms would otherwise block the form unseen. */}
      <Disclosure key={submitCount} title={t("create.more")} initiallyOpen={"terms" in errors}>
        <MembersMayInviteField control={control} />
        <Muted>{t("create.termsIntro")}</Muted>
        <TermsFields control={control} />
      </Disclosure>
    </Card>
  );
}

export function CreatePoolScreen({ navigation }: ScreenProps<"CreatePool">) {
  const { t } = useTranslation("pools");
  const form = usePoolForm();
  const [createPool] = useCreatePoolMutation();

  async function create(body: NewPool) {
    const { id } = await createPool({ body }).unwrap();
    navigation.replace("Pool", { poolId: id });
  }

  return (
    <Page>
      <Form form={form} onSubmit={create}>
        <LeaveGuard />
        <Card>
          <PoolNameField control={form.control} />
          <PoolDescriptionField control={form.control} />
          <CoverFields control={form.control} />
        </Card>
        <LiveQuote control={form.control} />
        <FinePrint control={form.control} />
        <SubmitButton label={t("list.create")} />
        <Muted small centered>
          {t("create.promise", { days: FORMING_DAYS })}
        </Muted>
      </Form>
    </Page>
  );
}
