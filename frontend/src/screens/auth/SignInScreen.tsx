import { signInInput } from "@rainpot/contract/accounts";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { EmailField } from "../../features/account/fields";
import { LegalLinks } from "../../features/account/LegalLinks";
import { useSignIn } from "../../features/account/useSession";
import { selectSignOutReason, useServerUrl } from "../../shared/api/session";
import type { AuthScreenProps } from "../../shared/routes/auth";
import { Form } from "../../shared/forms/Form";
import { PasswordField } from "../../shared/forms/PasswordField";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Notice } from "../../shared/ui/Notice";
import { Page } from "../../shared/ui/Page";
import { Brand } from "./Brand";

export function SignInScreen({ route, navigation }: AuthScreenProps<"SignIn">) {
  const { t } = useTranslation("auth");
  const next = route.params?.next;
  const { signIn } = useSignIn(next);
  const form = useSchemaForm(signInInput, { email: "", password: "" });
  const reason = useSelector(selectSignOutReason);
  const host = useServerUrl().replace("https://", "");

  function resetPassword() {
    navigation.navigate("ResetPassword", { ...route.params, email: form.getValues("email") });
  }

  return (
    <Page narrow>
      <Brand />
      {reason && reason !== "asked" && <Notice icon="info" message={t(`signIn.${reason}`)} />}
      {!reason && next !== undefined && <Notice icon="info" message={t("signIn.forLink")} />}
      <Form form={form} onSubmit={signIn}>
        <Card>
          <EmailField control={form.control} name="email" />
          <PasswordField control={form.control} name="password" label={t("fields.password")} />
          <SubmitButton label={t("signIn.title")} />
          <Button kind="text" label={t("signIn.forgot")} onPress={resetPassword} />
        </Card>
      </Form>
      <Button
        kind="secondary"
        label={t("signIn.toSignUp")}
        onPress={() => navigation.navigate("SignUp", route.params)}
      />
      <Button
        kind="text"
        icon="help"
        label={t("how.title")}
        onPress={() => navigation.navigate("HowItWorks", route.params)}
      />
      {Platform.OS !== "web" && (
        <Button
          kind="text"
          icon="server"
          label={t("server.current", { host })}
          onPress={() => navigation.navigate("ServerAddress")}
        />
      )}
      <LegalLinks key={host} />
    </Page>
  );
}
