import { problem } from "@rainpot/contract/core";
import { readInviteCode } from "@rainpot/rules/invites";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useLazyGetInvitationQuery } from "../../../features/pools/api";
import { Form } from "../../../shared/forms/Form";
import { refusedAs } from "../../../shared/forms/refusedAs";
import { SubmitButton } from "../../../shared/forms/SubmitButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { Page } from "../../../shared/ui/Page";
import { PositionCard } from "../../../shared/ui/PositionCard";

const typedInvite = z.object({
  code: z
    .string()
    .trim()
    .refine(Boolean, problem("required"))
    .overwrite((typed) => readInviteCode(typed) ?? "")
    .refine(Boolean, refusedAs("invite_unknown")),
});

export function CodeForm({ onFound }: { onFound: (code: string) => void }) {
  const { t } = useTranslation("pools");
  const form = useSchemaForm(typedInvite, { code: "" });
  const [getInvitation] = useLazyGetInvitationQuery();

  async function find({ code }: z.output<typeof typedInvite>) {
    await getInvitation({ code }).unwrap();
    onFound(code);
  }

  return (
    <Page narrow>
      <PositionCard icon="invite" title={t("join.ask")} detail={t("join.askDetail")}>
        <Form form={form} onSubmit={find}>
          <TextField
            control={form.control}
            name="code"
            label={t("join.code")}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
          />
          <SubmitButton label={t("join.find")} />
        </Form>
      </PositionCard>
    </Page>
  );
}
