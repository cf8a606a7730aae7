import { timingSafeEqual } from "node:crypto";
import { getUnixTime, minutesToSeconds } from "date-fns";
import { keyedHash } from "../../shared/keys";
import type { Settings } from "../../shared/settings";

// A link stays the same for one window, so that caches work, and lasts through the next.
const WINDOW_SECONDS = minutesToSeconds(15);

const sign = (settings: Settings, photoId: string, expires: string) =>
  keyedHash(settings.secret, "photo link", `${photoId} ${expires}`).toString("base64url");

/** Whoever holds the link can load the photo, so only those who may see it are given one. */
export function photoUrl(settings: Settings, photoId: string) {
  const window = Math.floor(getUnixTime(new Date()) / WINDOW_SECONDS);
  const expires = String((window + 2) * WINDOW_SECONDS);
  const signature = sign(settings, photoId, expires);
  return `${settings.publicUrl}/photos/${photoId}?expires=${expires}&signature=${signature}`;
}

export const photoUrls = (settings: Settings, photoIds: string[]) =>
  photoIds.map((photoId) => photoUrl(settings, photoId));

/** Zero for a link that has expired, or that this server did not sign. */
export function secondsLeftOnLink(
  settings: Settings,
  photoId: string,
  link: { expires: string; signature: string },
) {
  const expected = Buffer.from(sign(settings, photoId, link.expires));
  const given = Buffer.from(link.signature);
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return 0;
  return Math.max(0, Number(link.expires) - getUnixTime(new Date()));
}
