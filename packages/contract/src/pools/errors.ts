import { defineErrors } from "../core";

export const poolErrors = defineErrors({
  organizer_only: {
    kind: "forbidden",
    en: "Only the pool's organizer can do this.",
    de: "Das kann nur, wer den Pool organisiert.",
  },
  target_not_above_minimum: {
    kind: "invalid",
    en: "Enter more than the minimum of {{minMembers, number}}, or leave this empty.",
    de: "Gib mehr als die Mindestzahl von {{minMembers, number}} ein oder lass das Feld leer.",
  },
  pool_started: {
    kind: "conflict",
    en: "This pool has already started.",
    de: "Dieser Pool ist schon gestartet.",
  },
  pool_not_active: {
    kind: "conflict",
    en: "This is possible only while the pool's cover is running.",
    de: "Das geht nur, solange der Schutz des Pools läuft.",
  },
  pool_finished: {
    kind: "conflict",
    en: "This pool has closed or was cancelled.",
    de: "Dieser Pool ist abgeschlossen oder wurde abgesagt.",
  },
  terms_locked: {
    kind: "conflict",
    en: "The terms are fixed, because someone has accepted them by paying.",
    de: "Die Bedingungen stehen fest, weil jemand sie mit einer Zahlung angenommen hat.",
  },
  too_few_members: {
    kind: "conflict",
    en: "The pool can start once its minimum number of members have paid.",
    de: "Der Pool kann starten, sobald die Mindestzahl an Mitgliedern bezahlt hat.",
  },
  previous_period_running: {
    kind: "conflict",
    en: "A renewal cannot start before the current period ends.",
    de: "Eine Verlängerung kann erst starten, wenn die aktuelle Laufzeit endet.",
  },
  already_ending: {
    kind: "conflict",
    en: "This pool is already ending early.",
    de: "Dieser Pool endet bereits vorzeitig.",
  },
  claim_filed: {
    kind: "conflict",
    en: "A claim has been filed, so the pool runs for its whole period.",
    de: "Es wurde ein Schadenfall gemeldet, deshalb läuft der Pool bis zum Ende seiner Laufzeit.",
  },
  claim_undecided: {
    kind: "conflict",
    en: "The role cannot change hands while either of you has an undecided claim.",
    de: "Die Rolle lässt sich nicht übergeben, solange jemand von euch einen offenen Schadenfall hat.",
  },
  successor_not_paid: {
    kind: "conflict",
    en: "Choose another member of this pool who has paid.",
    de: "Wähle ein anderes Mitglied dieses Pools, das bezahlt hat.",
  },
});
