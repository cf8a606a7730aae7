import { createTransport, type SendMailOptions } from "nodemailer";

export interface Mailer {
  sendMail(mail: SendMailOptions): Promise<unknown>;
  close(): void;
}

// A mail server that hangs must not keep the workers from payments and deadlines.
const PATIENCE_MS = 15_000;

export const smtpMailer = (smtpUrl: string, from: string): Mailer =>
  createTransport(
    { url: smtpUrl, pool: true, connectionTimeout: PATIENCE_MS, socketTimeout: PATIENCE_MS },
    { from },
  );
