import { defineErrors } from "../core";

export const claimErrors = defineErrors({
  claims_not_open: {
    kind: "conflict",
    en: "Claims can be filed once the pool has started.",
    de: "Schadenfälle lassen sich erst melden, wenn der Pool gestartet ist.",
  },
  claims_closed: {
    kind: "conflict",
    en: "This pool no longer takes claims.",
    de: "Dieser Pool nimmt keine Schadenfälle mehr an.",
  },
  item_not_covered: {
    kind: "conflict",
    en: "This item is not covered, because its premium has not been paid.",
    de: "Dieser Gegenstand ist nicht geschützt, weil sein Beitrag nicht bezahlt ist.",
  },
  claim_already_open: {
    kind: "conflict",
    en: "This item already has a claim that is waiting for a decision.",
    de: "Zu diesem Gegenstand wartet schon ein Schadenfall auf die Entscheidung.",
  },
  too_many_claims: {
    kind: "conflict",
    en: "At most {{max, number}} claims can be filed for one item.",
    de: "Zu einem Gegenstand lassen sich höchstens {{max, number}} Schadenfälle melden.",
  },
  incident_before_cover: {
    kind: "invalid",
    en: "This item is covered only from {{date, day}}.",
    de: "Dieser Gegenstand ist erst ab dem {{date, day}} geschützt.",
  },
  incident_after_cover: {
    kind: "invalid",
    en: "This pool's last day of cover is {{date, day}}.",
    de: "Der letzte geschützte Tag in diesem Pool ist der {{date, day}}.",
  },
  incident_in_future: {
    kind: "invalid",
    en: "This date is still to come.",
    de: "Dieses Datum liegt in der Zukunft.",
  },
  incident_already_heard: {
    kind: "invalid",
    en: "An earlier claim on this item was denied or withdrawn. A new one needs an incident after {{date, day}}.",
    de: "Ein früherer Schadenfall zu diesem Gegenstand wurde abgelehnt oder zurückgezogen. Ein neuer braucht einen Vorfall nach dem {{date, day}}.",
  },
  incident_needs_appeal: {
    kind: "invalid",
    en: "A new claim on this item needs an incident after {{date, day}}. To have the denied one heard again, open it and appeal.",
    de: "Ein neuer Schadenfall zu diesem Gegenstand braucht einen Vorfall nach dem {{date, day}}. Gegen die Ablehnung kannst du noch Einspruch einlegen.",
  },
  claimed_in_other_period: {
    kind: "conflict",
    en: "You have already claimed for this item and day in the pool's other period.",
    de: "Du hast diesen Gegenstand für diesen Tag schon in der anderen Laufzeit des Pools gemeldet.",
  },
  amount_above_cover: {
    kind: "invalid",
    en: "This item has {{coverLeft, money}} of cover left.",
    de: "Für diesen Gegenstand sind noch {{coverLeft, money}} Schutz übrig.",
  },
  not_a_juror: {
    kind: "forbidden",
    en: "Only this claim's jurors can do that.",
    de: "Das kann nur die Jury dieses Schadenfalls.",
  },
  not_the_claimant: {
    kind: "forbidden",
    en: "Only the item's owner can do that.",
    de: "Das kann nur die Person, der der Gegenstand gehört.",
  },
  already_voted: {
    kind: "conflict",
    en: "You have voted, and a vote is final.",
    de: "Du hast schon abgestimmt, und eine Stimme ist endgültig.",
  },
  voting_ended: {
    kind: "conflict",
    en: "Voting on this claim has ended.",
    de: "Die Abstimmung über diesen Schadenfall ist beendet.",
  },
  claim_not_escalated: {
    kind: "conflict",
    en: "This claim is not waiting for the organizer's decision.",
    de: "Dieser Schadenfall wartet nicht auf eine Entscheidung der Organisator:in.",
  },
  claim_settled: {
    kind: "conflict",
    en: "This claim has already been decided or withdrawn.",
    de: "Dieser Schadenfall wurde schon entschieden oder zurückgezogen.",
  },
  claim_not_denied: {
    kind: "conflict",
    en: "Only a denied claim can be appealed.",
    de: "Einspruch ist nur gegen eine Ablehnung möglich.",
  },
  appeal_used: {
    kind: "conflict",
    en: "A claim can be appealed only once.",
    de: "Pro Schadenfall ist nur ein Einspruch möglich.",
  },
  appeal_too_late: {
    kind: "conflict",
    en: "The time for an appeal has run out.",
    de: "Die Frist für einen Einspruch ist abgelaufen.",
  },
  question_not_open: {
    kind: "conflict",
    en: "This question is not waiting for an answer.",
    de: "Diese Frage wartet nicht auf eine Antwort.",
  },
  too_many_questions: {
    kind: "conflict",
    en: "A juror can ask at most {{max, number}} questions about a claim.",
    de: "Jedes Jurymitglied kann höchstens {{max, number}} Fragen zu einem Schadenfall stellen.",
  },
  too_many_statements: {
    kind: "conflict",
    en: "Besides your answers, you can add to a claim at most {{max, number}} times.",
    de: "Neben deinen Antworten kannst du einen Schadenfall höchstens {{max, number}}-mal ergänzen.",
  },
});
