import { drop } from "../theme/logo";

export type Ink = "line" | "paper" | "rain" | "warm";

type Shape = readonly [ink: Ink, path: string];

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const person = (ink: Ink, x: number, y: number): Shape[] => [
  [ink, `M${x - 20} ${y + 44}v-8a20 20 0 0 1 40 0v8z`],
  ["paper", circle(x, y, 11)],
];

/** Each picture is a few outlined shapes on a 160 by 128 canvas, back to front. */
export const pictures = {
  pot: [
    ["line", "M50 76h-4a7 7 0 0 0 0 14h5M110 76h4a7 7 0 0 1 0 14h-5"],
    ["paper", "M50 68h60v20a20 20 0 0 1-20 20H70a20 20 0 0 1-20-20z"],
    ["rain", "M47 61h66a3.5 3.5 0 0 1 0 7H47a3.5 3.5 0 0 1 0-7z"],
    ["line", "M70 88q10 9 20 0"],
    ["paper", drop(58, 30)],
    ["warm", drop(80, 18)],
    ["paper", drop(101, 33)],
  ],
  people: [...person("paper", 47, 48), ...person("warm", 113, 48), ...person("rain", 80, 58)],
  item: [
    ["line", "M80 56v20M80 20v-5"],
    ["rain", "M38 56a42 36 0 0 1 84 0q-14-10-28 0q-14-10-28 0q-14-10-28 0z"],
    ["paper", "M58 76h44v32H58z"],
    ["warm", "M73 76h14v13H73z"],
  ],
  claim: [
    ["paper", "M50 22h40l18 18v66H50z"],
    ["line", "M90 22v18h18M62 56h32M62 68h26M62 80h16"],
    ["warm", circle(108, 92, 17)],
    ["line", "M100 92l6 6l11-12"],
  ],
  jury: [
    ["line", "M80 32v70M44 40h72M44 40L30 72M44 40l14 32M116 40l-14 32M116 40l14 32"],
    ["paper", "M28 72h32a16 13 0 0 1-32 0zM100 72h32a16 13 0 0 1-32 0z"],
    ["rain", "M60 108a8 8 0 0 1 8-8h24a8 8 0 0 1 8 8z"],
    ["warm", circle(80, 36, 9)],
  ],
  talk: [
    [
      "warm",
      "M78 58h42a8 8 0 0 1 8 8v22a8 8 0 0 1-8 8v12l-14-12H78a8 8 0 0 1-8-8V66a8 8 0 0 1 8-8z",
    ],
    [
      "paper",
      "M40 28h54a8 8 0 0 1 8 8v28a8 8 0 0 1-8 8H58L44 85V72h-4a8 8 0 0 1-8-8V36a8 8 0 0 1 8-8z",
    ],
    ["line", "M48 44h38M48 56h24"],
  ],
  bell: [
    ["rain", circle(80, 96, 9)],
    ["paper", "M46 92c7-8 9-16 9-36a25 25 0 0 1 50 0c0 20 2 28 9 36z"],
    ["line", "M80 31v-7M67 56a13 13 0 0 1 9-12"],
    ["warm", circle(105, 38, 10)],
  ],
  books: [
    ["paper", "M80 38q-22-12-46-6v60q24-6 46 6q22-12 46-6V32q-24-6-46 6z"],
    [
      "line",
      "M80 38v60M46 48q12-1 22 3M46 62q12-1 22 3M46 76q12-1 22 3M92 51q10-4 22-3M92 65q10-4 22-3",
    ],
    ["warm", circle(118, 94, 15)],
    ["line", "M112 90h12M112 98h12"],
  ],
  mail: [
    ["paper", "M38 40h84v56H38z"],
    ["line", "M38 40l42 32l42-32M38 96l30-33M122 96L92 63"],
    ["warm", circle(80, 72, 9)],
  ],
  lock: [
    ["line", "M61 58V43a19 19 0 0 1 38 0v15"],
    ["paper", "M56 58h48a7 7 0 0 1 7 7v33a7 7 0 0 1-7 7H56a7 7 0 0 1-7-7V65a7 7 0 0 1 7-7z"],
    ["warm", drop(80, 72)],
  ],
  offline: [
    ["paper", "M54 86a19 19 0 0 1-2-38a27 27 0 0 1 52-4a21 21 0 0 1 2 42z"],
    ["warm", circle(102, 88, 17)],
    ["line", "M96 82l12 12M108 82L96 94"],
  ],
  broken: [
    ["line", "M80 62v36a8 8 0 0 1-16 0"],
    ["paper", "M38 66a42 38 0 0 1 50-37l-8 14l10 7l-6 12q-9-2-18 4q-14-10-28 0z"],
    ["warm", "M101 30a42 38 0 0 1 28 38q-16-11-32-4l6-13l-10-8z"],
    ["paper", drop(102, 82)],
  ],
} satisfies Record<string, Shape[]>;

export type PictureName = keyof typeof pictures;
