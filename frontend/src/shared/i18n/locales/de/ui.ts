import type { ui as en } from "../en/ui";

export const ui: typeof en = {
  cancel: "Abbrechen",
  checkFields_one: "Prüfe das oben markierte Feld.",
  checkFields_other: "Prüfe die {{count}} oben markierten Felder.",
  choose: "Auswählen",
  clear: "Leeren",
  close: "Schließen",
  loading: "Wird geladen",
  loadFailed: "Das ließ sich nicht laden",
  noMatch: "Nichts passt zu deiner Suche.",
  readAs: "Gelesen als {{amount, money}}",
  retry: "Erneut versuchen",
  search: "Suchen",
  partMissing: "Dieser Teil ließ sich nicht laden. Öffne ihn erneut, sobald du online bist.",
  showMore: "Mehr anzeigen",
  useDay: "{{day, day}} übernehmen",
  calendar: { name: "Kalender", keys: "Pfeiltasten wählen den Tag, Bild auf und ab den Monat." },
  denied: {
    title: "Zugriff verweigert",
    message:
      "Auf diese Seite hast du keinen Zugriff. Um einem Pool beizutreten, brauchst du eine Einladung.",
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
