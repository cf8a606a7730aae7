import type { activity as en } from "../en/activity";

export const activity: typeof en = {
  title: "Aktivität",
  new: "Neu",
  empty: {
    title: "Noch ist nichts passiert",
    message:
      "Hier stehen Neuigkeiten aus deinen Pools: Beitritte, Schadenfälle, Aus- und Rückzahlungen.",
  },
  needsYou: {
    title: "Du bist gefragt",
    due: "{{pool}} · bis {{dueAt, moment}}",
    vote: "Stimme über den Fall „{{item}}“ ab",
    decide: "Entscheide den Fall „{{item}}“",
    answer: "Antworte der Jury zum Fall „{{item}}“",
    pay: "Zahle deinen Beitrag von {{amount, money}}",
    retry_payment: "Versuche erneut, {{amount, money}} zu zahlen",
    retry_transfer: "{{amount, money}} kamen nicht bei dir an. Versuch es noch einmal",
    renew: "Verlängere deinen Schutz für {{amount, money}}",
  },
};
