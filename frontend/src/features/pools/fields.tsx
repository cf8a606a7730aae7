import {
  coverTerms,
  MAX_POOL_DESCRIPTION_LENGTH,
  TERMS_NOTICE,
  type PoolChanges,
} from "@rainpot/contract/pools";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SwitchField } from "../../shared/forms/SwitchField";
import { TextField } from "../../shared/forms/TextField";
import { useFormat } from "../../shared/i18n/useFormat";
import { Notice } from "../../shared/ui/Notice";

interface Props<Values extends PoolChanges, Output> {
  control: Control<Values, unknown, Output>;
}

export function PoolNameField<Values extends PoolChanges, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation("pools");
  return (
    <TextField
      {...props}
      name={"name" as Path<Values>}
      label={t("fields.name")}
      autoComplete="off"
    />
  );
}

export function PoolDescriptionField<Values extends PoolChanges, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation("pools");
  return (
    <TextField
      {...props}
      name={"description" as Path<Values>}
      label={t("fields.description")}
      maxCharacters={MAX_POOL_DESCRIPTION_LENGTH}
      multiline
    />
  );
}

export function MembersMayInviteField<Values extends PoolChanges, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation("pools");
  return (
    <SwitchField
      {...props}
      name={"membersMayInvite" as Path<Values>}
      label={t("fields.membersMayInvite")}
      hint={t("fields.membersMayInviteHint")}
    />
  );
}

export function TermsFields<Values extends PoolChanges, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation("claims");
  const { language } = useFormat();
  return (
    <>
      {coverTerms.keyof().options.map((part) => (
        <TextField
          key={part}
          {...props}
          name={`terms.${part}` as Path<Values>}
          label={t(`terms.${part}`)}
          multiline
        />
      ))}
      <Notice tone="neutral" message={TERMS_NOTICE[language]} />
    </>
  );
}
