import { randomInt } from "node:crypto";
import { limitAsync } from "es-toolkit";
import { compose } from "../backend/src/compose";
import type { Services } from "../backend/src/shared/context";
import { smtpMailer } from "../backend/src/shared/services/mailer";
import { folderPhotoStore } from "../backend/src/shared/services/photoStore";
import { readSettings, type Environment } from "../backend/src/shared/settings";
import { finishJobs } from "./finishJobs";
import { freePort, LOOPBACK } from "./ports";
import { movableClock } from "./standIns/clock";
import { startPaymentStandIn } from "./standIns/payments";
import { startSmtpSink } from "./standIns/smtpSink";

/**
 * The real server, with stand-ins for payments, mail and the calendar. `environment` needs
 * DATABASE_URL and UPLOAD_DIR; without a PORT, a free one is taken.
 */
export async function composeWithStandIns(environment: Environment, services?: Partial<Services>) {
  const port = environment.PORT ?? String(await freePort());
  const smtp = await startSmtpSink();
  const settings = readSettings({
    APP_SECRET: "known to everyone, so for development only",
    PUBLIC_URL: `http://localhost:${port}`,
    HOST: LOOPBACK,
    MAIL_FROM: "Rainpot <rainpot@example.org>",
    LOG_LEVEL: "error",
    ...environment,
    PORT: port,
    SMTP_URL: smtp.url,
  });
  const clock = movableClock();
  const payments = await startPaymentStandIn(settings.databaseUrl);
  const server = await compose(settings, {
    clock,
    randomBelow: randomInt,
    payments,
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    photoStore: folderPhotoStore(settings.uploadDir),
    ...services,
  });

  return {
    ...server,
    url: settings.publicUrl,
    db: server.context.db,
    clock,
    payments,
    smtp,
    finishJobs: limitAsync(() => finishJobs(server.context), 1),
    async stop() {
      await server.stop();
      await Promise.all([payments.close(), smtp.stop()]);
    },
  };
}

export type StandInServer = Awaited<ReturnType<typeof composeWithStandIns>>;
