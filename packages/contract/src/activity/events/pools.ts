import { defineEvent, toPool } from "../eventType";

export const poolEvents = {
  member_joined: defineEvent({
    text: { en: "{{actor}} joined.", de: "{{actor}} ist beigetreten." },
    path: toPool("/members"),
  }),
  pool_started: defineEvent<{ endAt: Date }>({
    text: {
      en: "The pool has started. Cover runs until {{endAt, day}}.",
      de: "Der Pool ist gestartet. Der Schutz gilt bis zum {{endAt, day}}.",
    },
    path: toPool(),
    mail: {
      policy: "optional",
      subject: { en: "{{pool}} has started", de: "{{pool}} ist gestartet" },
    },
  }),
};
