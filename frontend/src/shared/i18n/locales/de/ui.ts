import type { ui as en } from "../en/ui";

export const ui: typeof en = {
  cancel: "Abbrechen",
  choose: "Auswählen",
  clear: "Leeren",
  close: "Schließen",
  loading: "Wird geladen",
  loadFailed: "Das ließ sich nicht laden",
  noMatch: "Nichts passt zu deiner Suche.",
  readAs: "Gelesen als {{amount, money}}",
  retry: "Erneut versuchen",
  search: "Suchen",
  showMore: "Mehr anzeigen",
  useDay: "{{day, day}} übernehmen",
  denied: {
    title: "Zugriff verweigert",
    message:
      "Dein Konto hat hier keinen Zugang. Bitte um eine Einladung, wenn du einem Pool beitreten möchtest.",
  },
  notSaved: {
    title: "Keine Verbindung",
    message:
      "Diese Seite ist noch nicht auf deinem Gerät gespeichert. Sie lädt, sobald du wieder online bist.",
  },
  leave: {
    title: "Änderungen verwerfen?",
    message: "Deine Eingaben sind noch nicht gespeichert.",
    discard: "Verwerfen",
    stay: "Weiter bearbeiten",
  },
  secret: { show: "Zeichen anzeigen", hide: "Zeichen verbergen" },
};
