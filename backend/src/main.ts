import { randomInt } from "node:crypto";
import { compose } from "./compose";
import { runProgram, stopOnSignal } from "./shared/program";
import { systemClock } from "./shared/services/clock";
import { smtpMailer } from "./shared/services/mailer";
import { loadPaymentModule } from "./shared/services/paymentModule";
import { folderPhotoStore } from "./shared/services/photoStore";
import { readSettings } from "./shared/settings";

runProgram(async () => {
  const settings = readSettings(process.env);
  const { context, worker, listen, stop } = await compose(settings, {
    clock: systemClock,
    randomBelow: randomInt,
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    photoStore: folderPhotoStore(settings.uploadDir),
    payments: settings.paymentModule ? await loadPaymentModule(settings.paymentModule) : null,
  });
  if (!context.payments) context.log.warn("PAYMENT_MODULE is not set, so nobody can pay");
  stopOnSignal(stop);
  await listen();
  worker.start();
});
