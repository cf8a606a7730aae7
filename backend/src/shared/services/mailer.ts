import { createTransport, type SendMailOptions } from "nodemailer";

export interface Mailer {
  sendMail(mail: SendMailOptions): Promise<unknown>;
  close(): void;
}

export const smtpMailer = (smtpUrl: string, from: string): Mailer =>
  createTransport(smtpUrl, { from });
