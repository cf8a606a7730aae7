import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs `expo export` without its calls to Expo's servers. */
export function expoExport(...options) {
  const { status } = spawnSync(process.execPath, [cli, "export", ...options], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  if (status !== 0) process.exit(1);
}
