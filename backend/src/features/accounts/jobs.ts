import type { Job } from "../../shared/jobs/job";
import { mailJob } from "../mail/mailJob";
import { CODE_MINUTES, issueCode } from "./mailedCodes";
import { findUser } from "./queries";

export const verificationMail = mailJob(
  "mail_verification_code",
  async (context, { userId }: { userId: string }) => {
    const user = await findUser(context.db, userId);
    if (!user || user.emailVerified) return undefined;
    const code = await issueCode(context, userId, "verify_email");
    return {
      to: user.email,
      language: user.language,
      values: { hours: CODE_MINUTES.verify_email / 60 },
      subject: { en: "Confirm your e-mail address", de: "Bestätige deine E-Mail-Adresse" },
      paragraphs: [
        {
          en: "Enter this code in Rainpot, or follow the link. It works for {{hours}} hours.",
          de: "Gib diesen Code in Rainpot ein oder folge dem Link. Er gilt {{hours}} Stunden.",
        },
      ],
      code,
      button: {
        label: { en: "Confirm address", de: "Adresse bestätigen" },
        path: `verify-email?code=${code}`,
      },
      footer: {
        en: "Someone signed up with this address. If that was not you, ignore this mail.",
        de: "Jemand hat sich mit dieser Adresse registriert. Warst du das nicht, ignoriere diese E-Mail.",
      },
    };
  },
);

export const passwordResetMail = mailJob(
  "mail_reset_code",
  async (context, { userId }: { userId: string }) => {
    const user = await findUser(context.db, userId);
    if (!user) return undefined;
    const code = await issueCode(context, userId, "reset_password");
    return {
      to: user.email,
      language: user.language,
      values: { minutes: CODE_MINUTES.reset_password },
      subject: { en: "Reset your password", de: "Setze dein Passwort zurück" },
      paragraphs: [
        {
          en: "Enter this code in Rainpot, or follow the link. It works once, for {{minutes}} minutes.",
          de: "Gib diesen Code in Rainpot ein oder folge dem Link. Er gilt einmal, {{minutes}} Minuten lang.",
        },
      ],
      code,
      button: {
        label: { en: "Choose a new password", de: "Neues Passwort wählen" },
        path: `reset-password?email=${encodeURIComponent(user.email)}&code=${code}`,
      },
      footer: {
        en: "If you did not ask for this, ignore this mail. Your password stays as it is.",
        de: "Hast du das nicht angefordert, ignoriere diese E-Mail. Dein Passwort bleibt, wie es ist.",
      },
    };
  },
);

export const accountJobs: Job[] = [verificationMail, passwordResetMail];
