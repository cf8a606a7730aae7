import { problem } from "@rainpot/contract/core";
import { MAX_ROSTER_ADDRESSES, MAX_ROSTER_BYTES } from "@rainpot/rules/invites";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  usePreviewRosterFileMutation,
  usePreviewRosterMutation,
} from "../../../features/invites/api";
import { toApiError } from "../../../shared/api/apiError";
import { Form } from "../../../shared/forms/Form";
import { LeaveGuard } from "../../../shared/forms/LeaveGuard";
import { SubmitButton } from "../../../shared/forms/SubmitButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Card } from "../../../shared/ui/Card";
import { Muted } from "../../../shared/ui/Muted";
import { Notice } from "../../../shared/ui/Notice";
import type { CheckedList } from "./batch";
import { pickRosterFile } from "./pickRosterFile";

const LIMITS = { max: MAX_ROSTER_ADDRESSES, megabytes: MAX_ROSTER_BYTES / 2 ** 20 };

const pastedList = z.object({
  text: z.string().refine((text) => text.trim() !== "", problem("required")),
});

interface FileProps {
  poolId: string;
  onChecked: (list: CheckedList) => void;
}

export function FileSource({ poolId, onChecked }: FileProps) {
  const { t } = useTranslation(["invites", "errors"]);
  const [previewRosterFile] = usePreviewRosterFileMutation();
  const [failure, setFailure] = useState<string>();

  async function chooseFile() {
    const file = await pickRosterFile();
    if (!file) return;
    if (file.size > MAX_ROSTER_BYTES) return setFailure(t("errors:file_too_large", LIMITS));
    const { data, error } = await previewRosterFile({ id: poolId, body: file.body });
    if (data) onChecked({ ...data, source: file.name });
    else setFailure(toApiError(error).message);
  }

  return (
    <Card icon="table" title={t("roster.file.title")}>
      <Muted>{t("roster.file.hint", LIMITS)}</Muted>
      {failure !== undefined && <Notice tone="negative" message={failure} />}
      <ActionButton icon="upload" label={t("roster.file.choose")} onPress={chooseFile} />
    </Card>
  );
}

interface PasteProps {
  poolId: string;
  /** What was checked last, so that a mistake in it can be mended. */
  lastText: string;
  onChecked: (list: CheckedList, text: string) => void;
}

export function PasteSource({ poolId, lastText, onChecked }: PasteProps) {
  const { t } = useTranslation("invites");
  const [previewRoster] = usePreviewRosterMutation();
  const form = useSchemaForm(pastedList, { text: lastText });

  async function check(body: z.output<typeof pastedList>) {
    const preview = await previewRoster({ id: poolId, body }).unwrap();
    onChecked({ ...preview, source: t("roster.paste.source") }, body.text);
  }

  return (
    <Form form={form} onSubmit={check}>
      <LeaveGuard />
      <Card icon="copy" title={t("roster.paste.title")}>
        <TextField
          control={form.control}
          name="text"
          label={t("roster.paste.label")}
          hint={t("roster.paste.hint")}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
        />
        <SubmitButton kind="secondary" label={t("roster.paste.submit")} />
      </Card>
    </Form>
  );
}
