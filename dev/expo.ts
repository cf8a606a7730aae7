import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

const FRONTEND = new URL("../frontend/", import.meta.url);

/** Expo's development server, kept from calling any outside host. */
export function startExpo(port: number, serverUrl: string) {
  const cli = createRequire(FRONTEND).resolve("expo/bin/cli");
  const expo = spawn(process.execPath, [cli, "start", "--port", String(port)], {
    cwd: FRONTEND,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      RAINPOT_SERVER_URL: serverUrl,
    },
  });
  const exited = once(expo, "exit");
  process.on("exit", () => expo.kill());
  return {
    stop() {
      expo.kill();
      return exited;
    },
  };
}
