import { useTranslation } from "react-i18next";
import type { ApiError } from "../api/apiError";
import { ActionButton } from "./ActionButton";
import { EmptyState } from "./EmptyState";
import { HomeButton } from "./HomeButton";

export function LoadFailure({ failure, onRetry }: { failure: ApiError; onRetry: () => unknown }) {
  const { t } = useTranslation("ui");
  if (failure.status === 403) {
    return (
      <EmptyState picture="lock" title={t("denied.title")} message={t("denied.message")}>
        <HomeButton />
      </EmptyState>
    );
  }
  const offline = failure.status === null;
  return (
    <EmptyState
      picture={offline ? "offline" : "broken"}
      title={t(offline ? "notSaved.title" : "loadFailed")}
      message={offline ? t("notSaved.message") : failure.message}
    >
      <ActionButton
        kind="secondary"
        icon="refresh"
        label={t("retry")}
        onPress={onRetry}
        worksOffline
      />
    </EmptyState>
  );
}
