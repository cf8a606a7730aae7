import type { mandate as en } from "../en/mandate";

export const mandate: typeof en = {
  title: "Zahlungs\u00ADmandat",
  status: {
    none: "Nicht eingerichtet",
    pending: "Ausstehend",
    active: "Aktiv",
    failed: "Fehl\u00ADgeschlagen",
  },
  explanation: {
    none: "Mit einem Mandat zieht Rainpot die Beiträge ein, die du bestätigst, und schickt dir Auszahlungen und Rückzahlungen.",
    pending:
      "Der Zahlungsanbieter hat dein Mandat noch nicht bestätigt. Die Anzeige aktualisiert sich von selbst.",
    active:
      "Darüber werden die Beiträge eingezogen, die du bestätigst. Auszahlungen und Rückzahlungen kommen auf demselben Weg.",
    failed: "Der Zahlungsanbieter hat dein Mandat abgelehnt. Darüber wurde nichts abgebucht.",
  },
  action: { none: "Mandat einrichten", active: "Mandat ersetzen", failed: "Erneut versuchen" },
  approve: "Beim Anbieter freigeben",
  earlierInUse: "Dein bisheriges Mandat gilt so lange weiter.",
  unavailable: "Auf diesem Server sind Zahlungen noch nicht eingerichtet.",
};
