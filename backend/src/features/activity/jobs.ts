import { eventTable, sentenceValues, type EventMail, type Message } from "@rainpot/contract";
import { compact } from "es-toolkit";
import type { Context } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { MAILING_PRIORITY, type Job } from "../../shared/jobs/job";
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

async function writeLetter(
  { db }: Context,
  { activityId, userId }: { activityId: string; userId: string },
) {
  const entry = await findEntryToMail(db, activityId, userId);
  const mail = entry && eventTable[entry.type].mail;
  if (!mail || (mail.policy === "optional" && !entry.optionalMail)) return undefined;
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
}

export const mailActivity = {
  ...mailJob("mail_activity", writeLetter),
  priority: MAILING_PRIORITY,
};

// Given a join, PostgreSQL may read all memberships, as it cannot tell how little news there is.
const QUEUE_FOR_MEMBERS = `
  SELECT FROM (
    SELECT array_agg(json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
      'identifier', '${mailActivity.name}', 'priority', ${mailActivity.priority},
      'payload', json_build_object('activityId', "activityId", 'userId', m.user_id)))) AS specs
    FROM json_to_recordset($1) AS news ("activityId" uuid, "poolId" uuid, "actorId" uuid, "except" uuid),
      unnest(ARRAY(SELECT user_id FROM memberships WHERE pool_id = "poolId")) AS m (user_id)
    WHERE m.user_id IS DISTINCT FROM "actorId" AND m.user_id IS DISTINCT FROM "except"
    HAVING count(*) > 0
  ) jobs, graphile_worker.add_jobs(jobs.specs)`;

interface PoolNews {
  activityId: string;
  poolId: string;
  actorId?: string;
  except?: string;
}

export const mailWholePools = (db: Queryable, news: PoolNews[]) =>
  db.run(QUEUE_FOR_MEMBERS, [JSON.stringify(news)]);

export const activityJobs: Job[] = [mailActivity];
