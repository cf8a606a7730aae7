import { emailVerificationInput } from "@rainpot/contract/accounts";
import { useTranslation } from "react-i18next";
import {
  useGetMeQuery,
  useRequestEmailVerificationMutation,
  useVerifyEmailMutation,
} from "../../features/account/api";
import { MailedCodeField } from "../../features/account/fields";
import type { ScreenProps } from "../../shared/routes/navigation";
import { Form } from "../../shared/forms/Form";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { ActionButton } from "../../shared/ui/ActionButton";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Picture } from "../../shared/ui/Picture";
import { QueryPage } from "../../shared/ui/QueryPage";
import { useFeedback } from "../../shared/ui/feedback";
import { Welcome } from "../../shared/ui/Welcome";

function CodeForm({ email, code }: { email: string; code: string }) {
  const { t } = useTranslation(["profile", "auth"]);
  const { toast } = useFeedback();
  const [verifyEmail] = useVerifyEmailMutation();
  const [requestCode] = useRequestEmailVerificationMutation();
  const form = useSchemaForm(emailVerificationInput, { code });

  async function sendAgain() {
    await requestCode().unwrap();
    toast(t("verify.sent"));
  }

  return (
    <Form form={form} onSubmit={(body) => verifyEmail({ body }).unwrap()}>
      <Welcome
        picture={<Picture name="mail" />}
        title={t("auth:checkMail")}
        message={t("verify.ask", { email })}
      />
      <Card>
        <MailedCodeField control={form.control} name="code" />
        <SubmitButton label={t("verify.submit")} />
        <ActionButton kind="text" label={t("verify.again")} onPress={sendAgain} />
      </Card>
    </Form>
  );
}

export function VerifyEmailScreen({ route, navigation }: ScreenProps<"VerifyEmail">) {
  const { t } = useTranslation("profile");
  const me = useGetMeQuery();
  const code = route.params?.code ?? "";
  return (
    <QueryPage query={me} narrow>
      {({ email, emailVerified }) =>
        emailVerified ? (
          <EmptyState
            picture="mail"
            title={t("verify.doneTitle")}
            message={t("verify.done", { email })}
          >
            <Button label={t("verify.carryOn")} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <CodeForm key={code} email={email} code={code} />
        )
      }
    </QueryPage>
  );
}
