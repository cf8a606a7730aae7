import { TERMS_NOTICE, type Language, type Message } from "@rainpot/contract";
import { formatInviteCode, invitePath, payBy, premiumFor } from "@rainpot/rules";
import { MAILING_PRIORITY } from "../../shared/jobs/job";
import { mailJob } from "../mail/mailJob";
import { POOL_COLUMNS, type PoolRow } from "../poolAccess/poolRow";

interface MailedInvite extends PoolRow {
  code: string;
  email: string;
  sender: string;
  language: Language;
}

const OPEN_INVITE = `
  SELECT ${POOL_COLUMNS}, i.code, i.email, u.display_name AS sender, u.language
  FROM invites i JOIN pools p ON p.id = i.pool_id JOIN users u ON u.id = p.organizer_id
  WHERE i.id = $1 AND i.email IS NOT NULL AND p.status = 'forming'`;

const SUBJECT: Message = {
  en: "{{sender}} invites you to {{pool}}",
  de: "{{sender}} lädt dich zu {{pool}} ein",
};

const REMINDER_SUBJECT: Message = {
  en: "Your invite to {{pool}} is still open",
  de: "Deine Einladung zu {{pool}} ist noch offen",
};

const PARAGRAPHS: Message[] = [
  {
    en: "{{sender}} invites you to {{pool}} on Rainpot. Its members pay into a shared fund that helps when one of their belongings is lost, stolen or damaged. What is left at the end goes back to them.",
    de: "{{sender}} lädt dich zu {{pool}} auf Rainpot ein. Die Mitglieder zahlen in einen gemeinsamen Topf, der hilft, wenn einer ihrer Gegenstände verloren geht, gestohlen oder beschädigt wird. Was am Ende übrig ist, bekommen sie zurück.",
  },
  {
    en: "An item worth {{coverCap, money}} costs {{premium, money}} for {{months}} months, and a cheaper one costs less. To take part, join and pay by {{deadline, day}}; the pool may fill up sooner.",
    de: "Ein Gegenstand im Wert von {{coverCap, money}} kostet {{premium, money}} für {{months}} Monate, ein günstigerer entsprechend weniger. Tritt bis zum {{deadline, day}} bei und bezahle; der Pool kann auch früher voll sein.",
  },
  TERMS_NOTICE,
];

const FOOTER: Message = {
  en: "You get this because the pool's organizer entered your address. The invite works once. If you ignore it, at most one reminder follows.",
  de: "Du bekommst diese Mail, weil die Person, die den Pool organisiert, deine Adresse eingetragen hat. Die Einladung gilt einmal. Wenn du sie ignorierst, folgt höchstens eine Erinnerung.",
};

export const mailInvite = {
  priority: MAILING_PRIORITY,
  ...mailJob<{ inviteId: string; again: boolean }>(
    "mail_invite",
    async ({ db, clock }, { inviteId, again }) => {
      const invite = await db.first<MailedInvite>(OPEN_INVITE, [inviteId]);
      const deadline = invite && payBy(invite, clock.now());
      if (!deadline) return undefined;
      return {
        to: invite.email,
        language: invite.language,
        timeZone: invite.timeZone,
        values: {
          sender: invite.sender,
          pool: invite.name,
          currency: invite.currency,
          coverCap: invite.coverCap,
          premium: premiumFor(invite.coverCap, invite),
          months: invite.periodMonths,
          deadline: deadline.toISOString(),
        },
        subject: again ? REMINDER_SUBJECT : SUBJECT,
        paragraphs: PARAGRAPHS,
        code: formatInviteCode(invite.code),
        button: {
          label: { en: "See the pool", de: "Pool ansehen" },
          path: invitePath(invite.code),
        },
        footer: FOOTER,
      };
    },
  ),
};
