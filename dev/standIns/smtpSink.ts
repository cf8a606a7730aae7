import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { noop } from "es-toolkit";
import { Router } from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

const MAX_KEPT = 5000;

/** A real SMTP server on loopback that keeps what it is sent, oldest first. */
export async function startSmtpSink() {
  let caught: CaughtMail[] = [];
  let refusal: { responseCode: number; words: string } | undefined;

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, answer) {
      if (!refusal) return answer();
      const { responseCode, words } = refusal;
      answer(Object.assign(new Error(`${words}: <${address}>`), { responseCode }));
    },
    onData(stream, { envelope }, answer) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        const mails = envelope.rcptTo.map(({ address }) => ({
          to: address,
          subject,
          text,
          html: html || "",
        }));
        caught = [...caught, ...mails].slice(-MAX_KEPT);
        answer();
      }, answer);
    },
  });
  // A sender that is killed in mid-mail resets its connection, and sends the mail again later.
  smtp.on("error", noop);
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");

  const mailTo = (address = "") =>
    caught.filter((mail) => !address || mail.to === address.trim().toLowerCase());

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}?pool=true`,
    routes: Router().get("/mail", ({ query }, response) => {
      response.json({ items: mailTo(typeof query.to === "string" ? query.to : undefined) });
    }),
    mailTo,
    clear() {
      caught = [];
    },
    /** Answers every recipient with this SMTP reply; without one, accepts mail again. */
    refuseWith(responseCode?: number, words = "Refused") {
      refusal = responseCode ? { responseCode, words } : undefined;
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
