import { defineEvent, toClaim } from "../eventType";

export const claimEvents = {
  jury_appointed: defineEvent<{ claimId: string; deadline: Date }>({
    text: {
      en: "You are on the jury for a claim on {{item}}. Please vote by {{deadline, moment}}.",
      de: "Du bist in der Jury für einen Schadenfall zu {{item}}. Bitte stimme bis {{deadline, moment}} ab.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: { en: "Jury duty in {{pool}}", de: "Du bist in der Jury von {{pool}}" },
      button: { en: "Review the claim", de: "Schadenfall ansehen" },
    },
  }),
};
