import { profileChanges, type User } from "@rainpot/contract/accounts";
import { useTranslation } from "react-i18next";
import { useUpdateMeMutation } from "../../features/account/api";
import { NameField } from "../../features/account/fields";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Form } from "../../shared/forms/Form";
import { LeaveGuard } from "../../shared/forms/LeaveGuard";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { Avatar } from "../../shared/ui/Avatar";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Row } from "../../shared/ui/Row";
import { StatusBadge } from "../../shared/ui/StatusBadge";
import { useFeedback } from "../../shared/ui/feedback";

function NameForm({ displayName }: { displayName: string }) {
  const { t } = useTranslation("profile");
  const { toast } = useFeedback();
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm(profileChanges, { displayName });

  async function save(body: { displayName?: string }) {
    await updateMe({ body }).unwrap();
    toast(t("details.nameSaved"));
  }

  return (
    <Form form={form} onSubmit={save}>
      <LeaveGuard />
      <NameField control={form.control} name="displayName" />
      {form.formState.isDirty && <SubmitButton label={t("details.saveName")} />}
    </Form>
  );
}

export function DetailsCard({ user }: { user: User }) {
  const { t } = useTranslation("profile");
  const navigation = useAppNavigation();
  return (
    <>
      <Row
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={user.email}
      >
        {user.emailVerified ? (
          <StatusBadge tone="positive" icon="check" label={t("details.verified")} />
        ) : (
          <StatusBadge tone="accent" label={t("details.unverified")} />
        )}
      </Row>
      {!user.emailVerified && (
        <Button
          icon="mail"
          label={t("verify.title")}
          onPress={() => navigation.navigate("VerifyEmail")}
        />
      )}
      <Card icon="account" title={t("details.title")}>
        <NameForm key={user.displayName} displayName={user.displayName} />
      </Card>
    </>
  );
}
