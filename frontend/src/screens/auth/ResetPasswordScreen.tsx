import {
  accountEndpoints,
  passwordResetInput,
  passwordResetRequest,
} from "@rainpot/contract/accounts";
import { useTranslation } from "react-i18next";
import { EmailField, MailedCodeField, NewPasswordField } from "../../features/account/fields";
import { useSignIn } from "../../features/account/useSession";
import { request } from "../../shared/api/request";
import type { AuthScreenProps } from "../../shared/routes/auth";
import { Form } from "../../shared/forms/Form";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Page } from "../../shared/ui/Page";
import { Picture } from "../../shared/ui/Picture";
import { Welcome } from "../../shared/ui/Welcome";

function AskForCode({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation("auth");
  const form = useSchemaForm(passwordResetRequest, { email });

  async function send(body: { email: string }) {
    await request(accountEndpoints.requestPasswordReset, { body });
    onSent(body.email);
  }

  return (
    <Form form={form} onSubmit={send}>
      <Welcome
        picture={<Picture name="lock" />}
        title={t("signIn.forgot")}
        message={t("reset.ask")}
      />
      <Card>
        <EmailField control={form.control} name="email" />
        <SubmitButton label={t("reset.send")} />
      </Card>
    </Form>
  );
}

function ChoosePassword({ email, code, next }: { email: string; code: string; next?: string }) {
  const { t } = useTranslation("auth");
  const { resetPassword } = useSignIn(next);
  const form = useSchemaForm(passwordResetInput, { email, code, password: "" });

  return (
    <Form form={form} onSubmit={resetPassword}>
      <Welcome
        picture={<Picture name={code ? "lock" : "mail"} />}
        title={t(code ? "reset.lastStep" : "checkMail")}
        message={t(code ? "reset.fromLink" : "reset.sent", { email })}
      />
      <Card>
        <EmailField control={form.control} name="email" />
        <MailedCodeField control={form.control} name="code" />
        <NewPasswordField control={form.control} name="password" />
        <SubmitButton label={t("reset.save")} />
      </Card>
    </Form>
  );
}

/** A mailed link must work whether or not someone is signed in, so both stacks hold this screen. */
interface Props {
  route: AuthScreenProps<"ResetPassword">["route"];
  navigation: Pick<AuthScreenProps<"ResetPassword">["navigation"], "setParams" | "replaceParams">;
}

/** The step is kept in the address, since a phone may reload the page while the user reads the mail. */
export function ResetPasswordScreen({ route, navigation }: Props) {
  const { t } = useTranslation("auth");
  const { code, ...withoutCode } = route.params ?? {};
  const { email = "", next } = withoutCode;

  return (
    <Page narrow>
      {code === undefined ? (
        <AskForCode
          email={email}
          onSent={(sentTo) => navigation.setParams({ email: sentTo, code: "" })}
        />
      ) : (
        <>
          <ChoosePassword key={code} email={email} code={code} next={next} />
          <Button
            kind="text"
            label={t("reset.again")}
            onPress={() => navigation.replaceParams(withoutCode)}
          />
        </>
      )}
    </Page>
  );
}
