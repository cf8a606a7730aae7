import type { Context } from "../../shared/context";
import type { Job } from "../../shared/jobs/job";
import { layOut } from "./layout";
import type { Letter } from "./letter";

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

const NO_SUCH_MAILBOX = [550, 551, 553];

async function send({ mailer, settings, log }: Context, letter: Letter) {
  const mail = layOut(letter, settings.appUrl);
  await mailer.sendMail(mail).catch(({ code, command, responseCode = 0 }: SmtpFailure) => {
    if (command === "RCPT TO" && NO_SUCH_MAILBOX.includes(responseCode)) {
      log.warn({ responseCode }, "the SMTP server refused a recipient for good");
      return;
    }
    // The queue keeps a failed job's error, and the server's own words may quote the address.
    throw new Error(`Mail was not accepted: ${code} at ${command}, reply ${responseCode}`);
  });
}

/**
 * A job that sends one mail. The letter is written when the job runs, so that the queue holds only
 * ids; `write` gives undefined when there is no longer anything to send.
 */
export const mailJob = <Payload>(
  name: string,
  write: (context: Context, payload: Payload) => Promise<Letter | undefined>,
): Job<Payload> => ({
  name,
  async run(context, payload) {
    const letter = await write(context, payload);
    if (letter) await send(context, letter);
  },
});
