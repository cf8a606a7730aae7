import { z } from "zod";
import { defineErrors } from "./messages";

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorReply = z.input<typeof errorReply>;

export const coreErrors = defineErrors({
  invalid_input: {
    kind: "invalid",
    en: "Some of the details are missing or not valid.",
    de: "Einige Angaben fehlen oder sind ungültig.",
  },
  unreadable_request: {
    kind: "invalid",
    en: "The request could not be read.",
    de: "Die Anfrage konnte nicht gelesen werden.",
  },
  not_json: {
    kind: "invalid",
    en: "Send the body as JSON, with the Content-Type application/json.",
    de: "Sende den Inhalt als JSON, mit dem Content-Type application/json.",
  },
  not_one_file: {
    kind: "invalid",
    en: "Send one file, in the multipart field “file”.",
    de: "Sende genau eine Datei, im Multipart-Feld „file“.",
  },
  not_signed_in: { kind: "unauthenticated", en: "Please sign in.", de: "Bitte melde dich an." },
  access_denied: { kind: "forbidden", en: "Access denied.", de: "Zugriff verweigert." },
  unknown_route: {
    kind: "not_found",
    en: "There is nothing at this address.",
    de: "Unter dieser Adresse gibt es nichts.",
  },
  idempotency_key_reused: {
    kind: "conflict",
    en: "This Idempotency-Key was already used for a different request.",
    de: "Dieser Idempotency-Key wurde schon für eine andere Anfrage verwendet.",
  },
  request_too_large: {
    kind: "too_large",
    en: "The request is too large.",
    de: "Die Anfrage ist zu groß.",
  },
  file_too_large: {
    kind: "too_large",
    en: "The file is larger than {{megabytes}} MB.",
    de: "Die Datei ist größer als {{megabytes}} MB.",
  },
  too_many_attempts: {
    kind: "too_fast",
    en: "Too many attempts. Please wait {{minutes}} min and try again.",
    de: "Zu viele Versuche. Bitte warte {{minutes}} Min. und versuche es erneut.",
  },
  temporarily_unavailable: {
    kind: "unavailable",
    en: "Rainpot is unavailable for a moment. Please try again.",
    de: "Rainpot ist gerade nicht erreichbar. Bitte versuche es erneut.",
  },
  internal_error: {
    kind: "internal",
    en: "Something went wrong on our side. Please try again.",
    de: "Bei uns ist etwas schiefgegangen. Bitte versuche es erneut.",
  },
});
