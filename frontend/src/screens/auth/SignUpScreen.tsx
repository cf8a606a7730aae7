import { signUpInput } from "@rainpot/contract/accounts";
import { useTranslation } from "react-i18next";
import { EmailField, NameField, NewPasswordField } from "../../features/account/fields";
import { LegalLinks } from "../../features/account/LegalLinks";
import { useSignIn } from "../../features/account/useSession";
import type { AuthScreenProps } from "../../shared/routes/auth";
import { Form } from "../../shared/forms/Form";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Logo } from "../../shared/ui/Logo";
import { Page } from "../../shared/ui/Page";
import { Welcome } from "../../shared/ui/Welcome";

export function SignUpScreen({ route, navigation }: AuthScreenProps<"SignUp">) {
  const { t } = useTranslation("auth");
  const next = route.params?.next;
  const { signUp } = useSignIn(next);
  const form = useSchemaForm(signUpInput, { displayName: "", email: "", password: "" });

  return (
    <Page narrow>
      <Welcome
        picture={<Logo />}
        title={t("signUp.welcome")}
        message={t(next?.startsWith("join/") ? "signUp.invited" : "signUp.purpose")}
      />
      <Form form={form} onSubmit={signUp}>
        <Card>
          <NameField control={form.control} name="displayName" optional />
          <EmailField control={form.control} name="email" />
          <NewPasswordField control={form.control} name="password" label={t("fields.password")} />
          <SubmitButton label={t("signUp.title")} />
        </Card>
      </Form>
      <Button
        kind="secondary"
        label={t("signUp.toSignIn")}
        onPress={() => navigation.popTo("SignIn", route.params)}
      />
      <LegalLinks />
    </Page>
  );
}
