import { palettes } from "./palettes";

const { light, dark } = palettes;

/** The outline of a raindrop whose tip is at this point. */
export const drop = (x: number, y: number) =>
  `M${x} ${y}c4 5 6 8 6 11a6 6 0 0 1-12 0c0-3 2-6 6-11z`;

/** Rain falling into a pot. The logo keeps its colours in both schemes. */
export const logo = {
  size: 96,
  corner: 22,
  ground: light.tones.primary.main,
  shapes: [
    { fill: dark.tones.primary.main, path: drop(32, 21) + drop(48, 12) },
    { fill: dark.tones.accent.main, path: drop(64, 23) },
    { fill: light.card, path: "M22 45h52a3 3 0 0 1 0 6H22a3 3 0 0 1 0-6z" },
    { fill: light.card, path: "M27 54h42q4 5 4 11c0 10-8 17-18 17H41c-10 0-18-7-18-17q0-6 4-11z" },
  ],
};
