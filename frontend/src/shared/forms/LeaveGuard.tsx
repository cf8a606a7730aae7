import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../ui/feedback";
import { useSubmission } from "./submission";
import { useUnloadWarning } from "./useUnloadWarning";

/** Asks before the screen is left with changes that were not sent. */
export function LeaveGuard() {
  const { t } = useTranslation("ui");
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { isDirty } = useFormState();
  const { busy } = useSubmission();
  const unsent = isDirty && !busy;

  useUnloadWarning(unsent);
  usePreventRemove(unsent, ({ data }) =>
    confirm({
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.discard"),
      cancelLabel: t("leave.stay"),
      destructive: true,
      worksOffline: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  return null;
}
