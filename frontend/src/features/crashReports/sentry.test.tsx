import * as Sentry from "@sentry/react-native";
import { startSentry } from "./sentry";

test("a crash report holds the error and the user's id, and nothing else about them", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const sent = [];
  const transport = () => ({
    send: async (envelope) => sent.push(envelope),
    flush: async () => true,
  });
  const sentry = startSentry({ dsn: "https://key@sentry.example.org/1", transport });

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
  await Sentry.close();
});
