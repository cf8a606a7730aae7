import { parseArgs } from "node:util";
import { z } from "zod";
import { runProgram, stopOnSignal } from "../backend/src/shared/program";
import { portNumber, readVariables } from "../backend/src/shared/settings";
import { startControls } from "./controls";
import { createDatabaseIfMissing, developmentDatabaseUrl } from "./database";
import { startExpo } from "./expo";
import { freePort } from "./ports";
import { prepareData, SEEDS } from "./reset";
import { describeLogins } from "./sample/logins";
import { composeWithStandIns } from "./standInServer";
import { prepareDevState, readDevState } from "./state";

const variables = z.object({
  PORT: portNumber.default(4000),
  DEV_PORT: portNumber.default(4001),
  APP_PORT: portNumber.default(8081),
  /** This machine's address on the local network, for trying the app on a phone. */
  DEV_HOST: z.string().optional(),
  DEV_SEED: z.enum(SEEDS, `must be one of ${SEEDS.join(", ")}`).default("sample"),
  UPLOAD_DIR: z.string().default(".data/uploads"),
  RATE_LIMIT_FACTOR: z.string().default("1000"),
  LOG_LEVEL: z.string().default("warn"),
});

runProgram(async () => {
  const { values: flags } = parseArgs({ options: { "with-app": { type: "boolean" } } });
  const { PORT, DEV_PORT, APP_PORT, DEV_HOST, DEV_SEED, ...settings } = readVariables(
    variables,
    process.env,
  );
  const addressOf = (port: number) => `http://${DEV_HOST ?? "localhost"}:${port}`;

  const databaseUrl = developmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await prepareDevState(databaseUrl);

  const port = await freePort(PORT, "PORT");
  const appPort = flags["with-app"] ? await freePort(APP_PORT, "APP_PORT") : undefined;
  const server = await composeWithStandIns({
    ...settings,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: addressOf(port),
    APP_URL: appPort ? `${addressOf(appPort)}/app` : undefined,
    ...(DEV_HOST && { HOST: DEV_HOST }),
  });
  await prepareData(server, DEV_SEED);
  server.clock.offsetMs = (await readDevState(server)).clockOffsetMs;
  const controls = await startControls(server, DEV_PORT, DEV_SEED);
  await server.listen();
  server.worker.start();
  const expo = appPort ? startExpo(appPort, server.url) : undefined;

  stopOnSignal(async () => {
    await Promise.all([expo?.stop(), controls.stop()]);
    await server.stop();
  });

  console.log(`
Rainpot is running.
  App       ${server.context.settings.appUrl}${expo ? "" : " (after npm run build)"}
  API       ${server.url}
  Controls  ${controls.url}
${await describeLogins(server.context)}`);
});
