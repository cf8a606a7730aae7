import * as Sentry from "@sentry/react-native";

// Loaded late. Whatever it imported from the signed-in app would be downloaded before sign-in.

const EMAIL_ADDRESS = /[^\s@"'<>]+@[^\s@"'<>]+/g;
const SCRIPT = /(\.js|bundle)$/;
const WEB_ADDRESS = /\b[a-z]+:\/\/\S+/g;

const withoutAddresses = ({
  value,
  stacktrace,
  ...thrown
}: Sentry.Exception): Sentry.Exception => ({
  ...thrown,
  value: value?.replace(WEB_ADDRESS, "[address]").replace(EMAIL_ADDRESS, "[e-mail]"),
  // An error without a stack is given the page's address as its only frame.
  stacktrace: { frames: stacktrace?.frames?.filter(({ filename = "" }) => SCRIPT.test(filename)) },
});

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
    values: event.exception?.values?.map(withoutAddresses),
  },
});

export function startSentry(
  options: Pick<Sentry.ReactNativeOptions, "dsn" | "release" | "transport">,
) {
  Sentry.init({
    ...options,
    // The native SDK sends its own reports, with the device's details, past `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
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
