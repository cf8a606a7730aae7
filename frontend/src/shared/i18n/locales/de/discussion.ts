import type { discussion as en } from "../en/discussion";

export const discussion: typeof en = {
  message: "Deine Nachricht",
  length: "{{length, number}} von {{max, number}} Zeichen",
  post: "Senden",
  empty: {
    title: "Noch keine Nachrichten",
    message: "Stell eine Frage oder teile eine Idee. Alle in diesem Pool können sie lesen.",
  },
  delete: {
    action: "Nachricht von {{name}} löschen",
    title: "Diese Nachricht löschen?",
    own: "Sie verschwindet für alle und lässt sich nicht zurückholen.",
    others: "Was {{name}} geschrieben hat, verschwindet für alle und lässt sich nicht zurückholen.",
    confirm: "Löschen",
  },
};
