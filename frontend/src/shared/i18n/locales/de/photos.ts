import type { photos as en } from "../en/photos";

export const photos: typeof en = {
  take: "Foto aufnehmen",
  capture: "Auslösen",
  pick: "Aus der Galerie wählen",
  noCamera:
    "Rainpot kann die Kamera nicht nutzen. Wähle ein Foto aus deiner Galerie oder erlaube die Kamera in den Einstellungen.",
  uploading: "Foto wird hochgeladen",
  notUploaded: "Das Foto wurde nicht hochgeladen",
  unreadable:
    "Diese Datei lässt sich hier nicht als Foto lesen. Nimm ein JPEG-, PNG- oder WebP-Bild.",
  unfinished:
    "Ein Foto ist noch nicht hochgeladen. Warte kurz, versuche es erneut oder lass es weg.",
  leaveOut: "Weglassen",
  tooMany_one: "Es war nur noch Platz für ein Foto.",
  tooMany_other: "Es war nur noch Platz für {{count}} Fotos.",
  open: "{{label}}: Foto {{number}} öffnen",
  remove: "Foto {{number}} entfernen",
  position: "{{number}} von {{total}}",
  previous: "Vorheriges Foto",
  next: "Nächstes Foto",
  zoomIn: "Vergrößern",
  zoomOut: "Verkleinern",
};
