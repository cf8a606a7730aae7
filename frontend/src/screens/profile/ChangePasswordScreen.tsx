import { accountEndpoints, passwordChangeInput } from "@rainpot/contract/accounts";
import { useTranslation } from "react-i18next";
import { NewPasswordField, OwnEmailField } from "../../features/account/fields";
import { request } from "../../shared/api/request";
import type { ScreenProps } from "../../shared/routes/navigation";
import { Form } from "../../shared/forms/Form";
import { PasswordField } from "../../shared/forms/PasswordField";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { Card } from "../../shared/ui/Card";
import { Muted } from "../../shared/ui/Muted";
import { Page } from "../../shared/ui/Page";
import { useFeedback } from "../../shared/ui/feedback";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const { t } = useTranslation("profile");
  const { toast } = useFeedback();
  const form = useSchemaForm(passwordChangeInput, { currentPassword: "", newPassword: "" });

  async function change(body: { currentPassword: string; newPassword: string }) {
    await request(accountEndpoints.changePassword, { body });
    toast(t("password.changed"));
    navigation.popTo("Profile");
  }

  return (
    <Page narrow>
      <Form form={form} onSubmit={change}>
        <Card>
          <Muted>{t("password.explanation")}</Muted>
          <OwnEmailField />
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t("password.current")}
          />
          <NewPasswordField control={form.control} name="newPassword" />
          <SubmitButton label={t("password.title")} />
        </Card>
      </Form>
    </Page>
  );
}
