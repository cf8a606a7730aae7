import * as Sentry from "@sentry/react-native";

// Loaded late. Whatever it imported from the signed-in app would be downloaded before sign-in.

const EMAIL_ADDRESS = /[^\s@"'<>]+@[^\s@"'<>]+/g;
const WEB_ADDRESS = /\b[a-z]+:\/\/\S+/g;

const redact = (text: string | undefined) =>
  text?.replace(WEB_ADDRESS, "[address]").replace(EMAIL_ADDRESS, "[e-mail]");

/** Names what may leave the device, so that nothing which a later SDK adds slips through. */
const crashAndUserIdOnly = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  type: event.type,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  dist: event.dist,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  user: { id: event.user?.id },
  exception: {
    values: event.exception?.values?.map((thrown) => ({ ...thrown, value: redact(thrown.value) })),
  },
});

export function startSentry(
  options: Pick<Sentry.ReactNativeOptions, "dsn" | "release" | "transport">,
) {
  Sentry.init({
    ...options,
    sendDefaultPii: false,
    // Breadcrumbs record addresses and console lines, which hold invite codes and tokens.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: crashAndUserIdOnly,
  });
  return {
    identify: (userId: string | null) => Sentry.setUser(userId ? { id: userId } : null),
    report: (error: unknown) => Sentry.captureException(error),
  };
}
