import { appVersion, buildSettings } from "../../shared/config";

const dsn = buildSettings.sentryDsn;

/** Without a DSN, Sentry is never loaded. */
const reporter = dsn
  ? import("./sentry").then(({ startSentry }) =>
      startSentry({ dsn, release: `rainpot@${appVersion}` }),
    )
  : undefined;

export const reportCrashesAs = (userId: string | null) =>
  void reporter?.then((sentry) => sentry.identify(userId));

export const reportCrash = (error: unknown) =>
  void reporter?.then((sentry) => sentry.report(error));
