import type { activity as en } from "../en/activity";

export const activity: typeof en = {
  title: "Aktivität",
  new: "Neu",
  empty: {
    title: "Noch ist nichts passiert",
    message:
      "Hier stehen Neuigkeiten aus deinen Pools: Beitritte, Schadenfälle, Aus- und Rückzahlungen.",
    action: "Zu meinen Pools",
  },
  needsYou: {
    title: "Du bist gefragt",
    due: "{{pool}} · bis {{dueAt, moment}}",
    vote: "Stimme über den Schadenfall zu {{item}} ab",
    decide: "Entscheide den Schadenfall zu {{item}}",
    answer: "Antworte der Jury zu {{item}}",
    pay: "Zahle deinen Beitrag von {{amount, money}}",
    retry_payment: "Versuche erneut, {{amount, money}} zu zahlen",
    retry_transfer: "Lass dir {{amount, money}} erneut überweisen",
    renew: "Verlängere deinen Schutz für {{amount, money}}",
  },
};
