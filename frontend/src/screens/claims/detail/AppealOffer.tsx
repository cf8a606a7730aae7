import { CLAIM_DESCRIPTION_LENGTH, MAX_CLAIM_PHOTOS, newAppeal } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useAppealClaimMutation } from "../../../features/claims/api";
import { PhotoField } from "../../../features/photos/PhotoField";
import { FormDialogButton } from "../../../shared/forms/FormDialogButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Muted } from "../../../shared/ui/Muted";

export function AppealOffer({ claimId, deadline }: { claimId: string; deadline: string }) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  const [appealClaim] = useAppealClaimMutation();
  const form = useSchemaForm(newAppeal, { reason: "", photoUrls: [] });
  return (
    <>
      <Muted>{t("appeal.until", { deadline })}</Muted>
      <FormDialogButton
        button={{ icon: "appeal", label: t("appeal.action") }}
        title={t("appeal.title")}
        message={t("appeal.message")}
        submitLabel={t("appeal.submit")}
        form={form}
        onSubmit={async (body) => {
          const appeal = await appealClaim({ id: claimId, body }).unwrap();
          navigation.replace("Claim", { claimId: appeal.id });
        }}
      >
        <TextField
          control={form.control}
          name="reason"
          label={t("appeal.label")}
          maxCharacters={CLAIM_DESCRIPTION_LENGTH.max}
          multiline
        />
        <PhotoField
          control={form.control}
          name="photoUrls"
          label={t("evidence.morePhotos")}
          max={MAX_CLAIM_PHOTOS}
        />
      </FormDialogButton>
    </>
  );
}
