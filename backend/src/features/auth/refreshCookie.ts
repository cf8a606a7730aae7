import { milliseconds } from "date-fns/milliseconds";
import { omit } from "es-toolkit";
import type { CookieOptions, Request, Response } from "express";
import type { Settings } from "../../shared/settings";
import { SESSION_IDLE_DAYS, type TokenPair } from "./sessions";

const NAME = "rainpot_refresh";

const optionsFor = ({ publicUrl }: Settings): CookieOptions => ({
  httpOnly: true,
  sameSite: "strict",
  secure: publicUrl.startsWith("https:"),
  path: "/auth",
  maxAge: milliseconds({ days: SESSION_IDLE_DAYS }),
});

export function readRefreshCookie(request: Request) {
  const value: unknown = request.cookies[NAME];
  return typeof value === "string" ? value : "";
}

/** Takes the refresh token out of a reply, and puts it where a page's scripts cannot read it. */
export function moveToCookie<Reply extends TokenPair>(
  settings: Settings,
  response: Response,
  reply: Reply,
) {
  response.cookie(NAME, reply.refreshToken, optionsFor(settings));
  return omit(reply, ["refreshToken"]);
}

export const clearRefreshCookie = (settings: Settings, response: Response) =>
  response.clearCookie(NAME, optionsFor(settings));
