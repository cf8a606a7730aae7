import { palettes } from "./palettes";

const { light, dark } = palettes;

/** A drop falling into a pot. The logo keeps its colours in both schemes. */
export const logo = {
  size: 96,
  corner: 22,
  ground: light.tones.primary.main,
  shapes: [
    {
      fill: dark.tones.accent.main,
      path: "M48 14c6 7.5 9.5 12.5 9.5 17a9.5 9.5 0 0 1-19 0c0-4.5 3.5-9.5 9.5-17z",
    },
    { fill: light.card, path: "M21 46h54a3.5 3.5 0 0 1 0 7H21a3.5 3.5 0 0 1 0-7z" },
    { fill: light.card, path: "M24 56h48v6a18 18 0 0 1-18 18H42a18 18 0 0 1-18-18z" },
  ],
};
