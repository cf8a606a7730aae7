import { defineErrors } from "../core";

export const memberErrors = defineErrors({
  organizer_cannot_leave: {
    kind: "conflict",
    en: "As the organizer, hand over your role before you leave, or cancel the pool.",
    de: "Übergib deine Rolle als Organisator:in, bevor du austrittst, oder sage den Pool ab.",
  },
  member_unknown: {
    kind: "not_found",
    en: "This person is not in the pool.",
    de: "Diese Person ist nicht im Pool.",
  },
  nobody_to_remind: {
    kind: "conflict",
    en: "There is nobody left to remind.",
    de: "Es gibt niemanden mehr zu erinnern.",
  },
  reminded_recently: {
    kind: "too_fast",
    en: "A reminder went out less than a day ago.",
    de: "Die letzte Erinnerung ist weniger als einen Tag her.",
  },
});
