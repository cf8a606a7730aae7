import { eventTable, sentenceValues, type EventMail, type Message } from "@rainpot/contract";
import { compact } from "es-toolkit";
import type { Job } from "../../shared/jobs/job";
import { mailJob } from "../mail/mailJob";
import { findEntryToMail } from "./queries";

const OPEN_APP: Message = { en: "Open in Rainpot", de: "In Rainpot öffnen" };

const FOOTERS: Record<EventMail["policy"], Message> = {
  always: {
    en: "We always write when it concerns your money or your duty in {{pool}}.",
    de: "Wir schreiben dir immer, wenn es um dein Geld oder deine Aufgaben in {{pool}} geht.",
  },
  optional: {
    en: "This is news from {{pool}}. You can switch such mail off in your profile.",
    de: "Das sind Neuigkeiten aus {{pool}}. Solche E-Mails kannst du im Profil abschalten.",
  },
};

export const mailActivity = mailJob<{ activityId: string; userId: string }>(
  "mail_activity",
  async ({ db }, { activityId, userId }) => {
    const entry = await findEntryToMail(db, activityId, userId);
    const mail = entry && eventTable[entry.type].mail;
    if (!mail) return undefined;
    return {
      to: entry.email,
      language: entry.language,
      timeZone: entry.timeZone,
      values: sentenceValues(entry, entry.language),
      subject: mail.subject,
      paragraphs: compact([eventTable[entry.type].text, mail.advice]),
      button: { label: mail.button ?? OPEN_APP, path: entry.path },
      footer: FOOTERS[mail.policy],
    };
  },
);

export const activityJobs: Job[] = [mailActivity];
