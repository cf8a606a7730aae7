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
import { Page } from "../../shared/ui/Page";

export function SignUpScreen({ route, navigation }: AuthScreenProps<"SignUp">) {
  const { t } = useTranslation("auth");
  const { signUp } = useSignIn(route.params?.next);
  const form = useSchemaForm(signUpInput, { displayName: "", email: "", password: "" });

  return (
    <Page narrow>
      <Form form={form} onSubmit={signUp}>
        <Card>
          <NameField control={form.control} name="displayName" />
          <EmailField control={form.control} name="email" />
          <NewPasswordField control={form.control} name="password" label={t("fields.password")} />
          <SubmitButton label={t("signUp.title")} />
        </Card>
      </Form>
      <Button
        kind="text"
        label={t("signUp.toSignIn")}
        onPress={() => navigation.popTo("SignIn", route.params)}
      />
      <LegalLinks />
    </Page>
  );
}
