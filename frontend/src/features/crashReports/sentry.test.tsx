import * as Sentry from "@sentry/react-native";
import { NativeModules } from "react-native";
import { startSentry } from "./sentry";

jest.mock("@sentry/react-native", () => {
  require("react-native").NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    disableNativeFramesTracking() {},
  };
  return jest.requireActual("@sentry/react-native");
});

const dsn = "https://key@sentry.example.org/1";

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => Sentry.close());

test("the native reporter, whose reports we could not filter, is never started", async () => {
  startSentry({ dsn });
  await Sentry.flush();
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test("a crash report holds the error and the user's id, and nothing else about them", async () => {
  const sent = [];
  const transport = () => ({
    send: async (envelope) => sent.push(envelope),
    flush: async () => true,
  });
  const sentry = startSentry({ dsn, transport });

  sentry.identify("user-1");
  Sentry.addBreadcrumb({ category: "xhr", data: { url: "/ws?token=SECRET" } });
  Sentry.setExtra("body", { password: "SECRET" });
  sentry.report(
    new Error("kim@example.org could not open https://pools.example.org/app/join/SECRET"),
  );
  await Sentry.flush();

  const items = sent.flatMap(([, envelopeItems]) => envelopeItems);
  expect(items.map(([{ type }]) => type)).toEqual(["event"]);
  const [[, event]] = items;
  expect(event.user).toEqual({ id: "user-1" });
  expect(event.exception.values[0].value).toBe("[e-mail] could not open [address]");
  expect(JSON.stringify(sent)).not.toMatch(/SECRET|kim@/);
});
