import { memoize } from "es-toolkit";
import sharp from "sharp";
import { photoUrl } from "../../../backend/src/features/photos/links";
import { preparePicture } from "../../../backend/src/features/photos/picture";
import { storePicture } from "../../../backend/src/features/photos/upload";
import type { Context } from "../../../backend/src/shared/context";
import { inRotation } from "../rotation";
import * as belongings from "./belongings";
import * as instruments from "./instruments";
import { moved, oval } from "./shapes";

const DRAWINGS = { ...belongings, ...instruments };
export type Subject = keyof typeof DRAWINGS;

const LOOKS = [
  { paint: "#2f6fd0", metal: "#e3b341", wall: "#dcebf7", floor: "#b5cde3" },
  { paint: "#d1495b", metal: "#b9c2ce", wall: "#fbeedd", floor: "#e6c9a3" },
  { paint: "#1f8a70", metal: "#dba03a", wall: "#e4f1e6", floor: "#b7d4bf" },
];

interface Shot {
  subject: Subject;
  look: (typeof LOOKS)[number];
  tilt?: number;
}

const scene = ({ subject, look, tilt = 0 }: Shot) => `
  <svg width="640" height="480" viewBox="-400 -300 800 600">
    <linearGradient id="room" x2="0" y2="1">
      <stop offset="0.35" stop-color="${look.wall}"/><stop offset="1" stop-color="${look.floor}"/>
    </linearGradient>
    <radialGradient id="shadow">
      <stop stop-opacity="0.25"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <rect x="-400" y="-300" width="800" height="600" fill="url(#room)"/>
    ${oval(0, 215, [320, 36], "url(#shadow)")}
    ${moved(`rotate(${tilt})`, DRAWINGS[subject](subject in instruments ? look.metal : look.paint))}
  </svg>`;

// Encoding is the slow part, so people whose things look alike share it.
const develop = memoize(async (svg: string) =>
  preparePicture(await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer()),
);

/** Stores a drawing as the person's upload, and gives its link. `variant` picks the colours. */
export async function takePhoto(
  context: Context,
  userId: string,
  { variant, ...shot }: Omit<Shot, "look"> & { variant: number },
) {
  const picture = await develop(scene({ ...shot, look: inRotation(LOOKS, variant) }));
  return photoUrl(context.settings, await storePicture(context, userId, picture));
}
