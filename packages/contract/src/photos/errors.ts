import { defineErrors } from "../core";

export const photoErrors = defineErrors({
  not_a_picture: {
    kind: "invalid",
    en: "This file is not a photo that we can read. Use a JPEG, PNG or WebP picture.",
    de: "Diese Datei ist kein lesbares Foto. Verwende ein JPEG-, PNG- oder WebP-Bild.",
  },
  picture_is_heic: {
    kind: "invalid",
    en: "This photo is in HEIC format. Save it as a JPEG and try again.",
    de: "Dieses Foto hat das Format HEIC. Speichere es als JPEG und versuche es erneut.",
  },
  picture_damaged: {
    kind: "invalid",
    en: "This photo is damaged or incomplete. Try another one.",
    de: "Dieses Foto ist beschädigt oder unvollständig. Versuche es mit einem anderen.",
  },
  too_many_pixels: {
    kind: "too_large",
    en: "This photo has more than {{megapixels}} megapixels. Use a smaller one.",
    de: "Dieses Foto hat mehr als {{megapixels}} Megapixel. Verwende ein kleineres.",
  },
  unknown_photo: {
    kind: "invalid",
    en: "One of the photos is not among your uploads. Remove it and add it again.",
    de: "Eines der Fotos gehört nicht zu deinen Uploads. Entferne es und füge es neu hinzu.",
  },
});
