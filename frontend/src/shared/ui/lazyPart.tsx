import { lazy, Suspense, useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "./Loading";
import { Notice } from "./Notice";

function MissingPart() {
  const { t } = useTranslation("ui");
  return <Notice tone="neutral" icon="offline" message={t("partMissing")} />;
}

/** A part whose script is fetched on first use. If that fails, its next use tries again. */
export function lazyPart<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  let attempt: ComponentType<Props> = lazy(loadOrExcuse);

  function loadOrExcuse(): ReturnType<typeof load> {
    return load().catch(() => {
      attempt = lazy(loadOrExcuse);
      return { default: MissingPart };
    });
  }

  return function LazyPart(props: Props) {
    const [Part] = useState(() => attempt);
    return (
      <Suspense fallback={<Loading />}>
        <Part {...props} />
      </Suspense>
    );
  };
}
