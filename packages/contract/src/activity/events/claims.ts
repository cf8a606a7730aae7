import { defineEvent, toClaim } from "../eventType";

type AboutClaim = { claimId: string };
type WithDeadline = AboutClaim & { deadline: Date };
type WithAmount = AboutClaim & { amount: number };

const review = { en: "Review the claim", de: "Schadenfall ansehen" };

const forEveryone = {
  claim_filed: defineEvent<WithAmount>({
    text: {
      en: "{{actor}} filed a claim of {{amount, money}} for {{item}}.",
      de: "{{actor}} hat für „{{item}}“ einen Schaden von {{amount, money}} gemeldet.",
    },
    path: toClaim,
  }),
  claim_appealed: defineEvent<AboutClaim>({
    text: {
      en: "{{actor}} appealed the decision on {{item}}.",
      de: "{{actor}} hat Einspruch gegen die Entscheidung im Fall „{{item}}“ eingelegt.",
    },
    path: toClaim,
  }),
  claim_withdrawn: defineEvent<AboutClaim>({
    text: {
      en: "{{actor}} withdrew the claim for {{item}}.",
      de: "{{actor}} hat den Schadenfall „{{item}}“ zurückgezogen.",
    },
    path: toClaim,
  }),
  claim_approved: defineEvent<AboutClaim>({
    text: {
      en: "The claim by {{member}} for {{item}} was approved.",
      de: "Der Schadenfall „{{item}}“ von {{member}} wurde anerkannt.",
    },
    path: toClaim,
  }),
  claim_denied: defineEvent<AboutClaim>({
    text: {
      en: "The claim by {{member}} for {{item}} was denied.",
      de: "Der Schadenfall „{{item}}“ von {{member}} wurde abgelehnt.",
    },
    path: toClaim,
  }),
  organizer_own_claim: defineEvent<AboutClaim>({
    text: {
      en: "No jury decided the organizer's own claim for {{item}}. Nobody may judge their own case, so it counts as denied.",
      de: "Über den Schadenfall „{{item}}“ der Organisator:in hat keine Jury entschieden. Niemand urteilt in eigener Sache, daher gilt er als abgelehnt.",
    },
    path: toClaim,
  }),
  organizer_ran_out_of_time: defineEvent<AboutClaim>({
    text: {
      en: "The organizer did not decide the claim for {{item}} in time, so the votes cast decided it.",
      de: "Die Organisator:in hat über den Schadenfall „{{item}}“ nicht rechtzeitig entschieden. Daher zählten die abgegebenen Stimmen.",
    },
    path: toClaim,
  }),
};

const forThoseWhoDecide = {
  jury_appointed: defineEvent<WithDeadline>({
    text: {
      en: "You are on the jury for a claim on {{item}}. Please vote by {{deadline, moment}}.",
      de: "Du bist in der Jury für den Schadenfall „{{item}}“. Bitte stimme bis {{deadline, moment}} ab.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: { en: "Jury duty in {{pool}}", de: "Du bist in der Jury von {{pool}}" },
      advice: {
        en: "You were drawn by lot. Nobody is told that you sit on this jury, or how you vote.",
        de: "Du wurdest ausgelost. Wir sagen niemandem, dass du in dieser Jury sitzt oder wie du abstimmst.",
      },
      button: review,
    },
  }),
  vote_reminder: defineEvent<WithDeadline>({
    text: {
      en: "You have 24 hours left to vote on the claim for {{item}}, until {{deadline, moment}}.",
      de: "Du hast noch 24 Stunden, um über den Schadenfall „{{item}}“ abzustimmen: bis {{deadline, moment}}.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: {
        en: "24 hours left to vote in {{pool}}",
        de: "Noch 24 Stunden für deine Stimme in {{pool}}",
      },
      button: review,
    },
  }),
  voting_extended: defineEvent<WithDeadline>({
    text: {
      en: "The claim for {{item}} has no majority yet. Voting is extended until {{deadline, moment}}.",
      de: "Zum Schadenfall „{{item}}“ gibt es noch keine Mehrheit. Die Abstimmung läuft nun bis {{deadline, moment}}.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: { en: "Voting extended in {{pool}}", de: "Abstimmung in {{pool}} verlängert" },
      button: review,
    },
  }),
  evidence_added: defineEvent<AboutClaim>({
    text: {
      en: "{{member}} has answered or added to the claim for {{item}}.",
      de: "{{member}} hat zum Schadenfall „{{item}}“ geantwortet oder etwas ergänzt.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: {
        en: "New evidence for a claim in {{pool}}",
        de: "Neue Angaben zu einem Schadenfall in {{pool}}",
      },
      button: review,
    },
  }),
  decision_needed: defineEvent<WithDeadline>({
    text: {
      en: "The claim by {{member}} for {{item}} was escalated to you. Please decide by {{deadline, moment}}.",
      de: "Der Schadenfall „{{item}}“ von {{member}} liegt jetzt bei dir. Bitte entscheide bis {{deadline, moment}}.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: {
        en: "A claim in {{pool}} needs your decision",
        de: "Ein Schadenfall in {{pool}} braucht deine Entscheidung",
      },
      advice: {
        en: "If you do not, the votes cast so far decide it.",
        de: "Andernfalls entscheiden die bisher abgegebenen Stimmen.",
      },
      button: review,
    },
  }),
};

const forTheClaimant = {
  question_asked: defineEvent<WithDeadline>({
    text: {
      en: "The jury has a question about your claim for {{item}}. Voting ends {{deadline, moment}}.",
      de: "Die Jury hat eine Frage zu deinem Schadenfall „{{item}}“. Die Abstimmung läuft bis {{deadline, moment}}.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: {
        en: "The jury in {{pool}} has a question",
        de: "Die Jury von {{pool}} hat eine Frage",
      },
      button: { en: "Answer the jury", de: "Der Jury antworten" },
    },
  }),
  own_claim_escalated: defineEvent<WithDeadline>({
    text: {
      en: "Your claim for {{item}} was escalated to the organizer, who has until {{deadline, moment}} to decide.",
      de: "Dein Schadenfall „{{item}}“ liegt jetzt bei der Organisator:in, die bis {{deadline, moment}} entscheidet.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: {
        en: "Your claim in {{pool}} goes to the organizer",
        de: "Dein Schadenfall in {{pool}} geht an die Organisator:in",
      },
    },
  }),
  own_claim_approved: defineEvent<WithAmount>({
    text: {
      en: "Your claim for {{item}} was approved for {{amount, money}}.",
      de: "Dein Schadenfall „{{item}}“ wurde mit {{amount, money}} anerkannt.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: {
        en: "Your claim in {{pool}} was approved",
        de: "Dein Schadenfall in {{pool}} wurde anerkannt",
      },
      advice: {
        en: "It is paid now as far as the fund allows. Any rest follows if money comes free before the pool closes.",
        de: "Ausgezahlt wird jetzt, soweit der Topf reicht. Ein Rest folgt, falls vor dem Abschluss des Pools Geld frei wird.",
      },
    },
  }),
  own_claim_denied: defineEvent<AboutClaim>({
    text: {
      en: "Your claim for {{item}} was denied.",
      de: "Dein Schadenfall „{{item}}“ wurde abgelehnt.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: {
        en: "Your claim in {{pool}} was denied",
        de: "Dein Schadenfall in {{pool}} wurde abgelehnt",
      },
      advice: {
        en: "Open the claim soon to read any reasons that were shared, and to see whether you can appeal.",
        de: "Öffne den Schadenfall bald: Dort stehen geteilte Begründungen und ob du Einspruch einlegen kannst.",
      },
    },
  }),
};

export const claimEvents = { ...forEveryone, ...forThoseWhoDecide, ...forTheClaimant };
