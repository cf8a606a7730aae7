import type { Context } from "../../shared/context";
import type { Job } from "../../shared/jobs/job";
import { layOut } from "./layout";
import type { Letter } from "./letter";

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// A relay that is set up wrongly answers 550 too. Only these status codes blame the recipient.
const NO_SUCH_MAILBOX = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;
// Time enough to mend a relay, while an address that is refused for ever still leaves the queue.
const KEEP_TRYING_DAYS = 30;

async function send({ mailer, settings, log }: Context, letter: Letter) {
  const mail = layOut(letter, settings.appUrl);
  await mailer.sendMail(mail).catch((failure: SmtpFailure) => {
    const { code, command, response = "", responseCode = 0 } = failure;
    if (command === "RCPT TO" && NO_SUCH_MAILBOX.test(response)) {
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
  giveUpAfterDays: KEEP_TRYING_DAYS,
  async run(context, payload) {
    const letter = await write(context, payload);
    if (letter) await send(context, letter);
  },
});
