import { appVersion, buildSettings } from "../../shared/config";

async function startReporter(dsn: string) {
  const { startSentry } = await import("./sentry");
  return startSentry({ dsn, release: `rainpot@${appVersion}` });
}

let started: ReturnType<typeof startReporter> | undefined;

/** Sentry is large, so it is loaded once the first screen is drawn, and never without a DSN. */
function reporter() {
  if (buildSettings.sentryDsn) started ??= startReporter(buildSettings.sentryDsn);
  return started;
}

export const reportCrashesAs = (userId: string | null) =>
  void reporter()?.then((sentry) => sentry.identify(userId));

export const reportCrash = (error: unknown) =>
  void reporter()?.then((sentry) => sentry.report(error));
