import { LANGUAGES, type Language } from "@rainpot/contract";
import type { Request } from "express";

export const languageOf = (request: Request) =>
  (request.acceptsLanguages(...LANGUAGES) || "en") as Language;
