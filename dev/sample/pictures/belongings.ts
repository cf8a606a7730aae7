import { range } from "es-toolkit";
import {
  box,
  circlePath,
  disc,
  INK,
  line,
  moved,
  shape,
  STEEL,
  tube,
  type Drawing,
} from "./shapes";

const APP_COLOURS = ["#ffffff", "#ffd166", "#7be0ad", "#ff8fa3", "#a5d8ff"];

const appIcons = () =>
  [...APP_COLOURS, ...APP_COLOURS]
    .map((fill, n) => box(-88 + (n % 4) * 47, -160 + Math.floor(n / 4) * 50, [35, 35], 10, fill))
    .join("");

export const phone: Drawing = (colour) =>
  box(108, -110, [9, 60], 4, INK) +
  box(-114, -225, [228, 450], 36, INK) +
  box(-104, -215, [208, 430], 28, colour) +
  shape("M-104 90Q-40 10 20 80T104 50V187Q104 215 76 215H-76Q-104 215 -104 187Z", "white", 0.22) +
  box(-30, -204, [60, 17], 9, INK) +
  appIcons() +
  line("M-34 201H34", "white", 5);

export const crackedPhone: Drawing = (colour) =>
  phone(colour) +
  shape("M40 70L72 84L78 122L44 142L10 120L12 86Z", INK, 0.55) +
  line(
    `M44 106L-20 40L-44 -50L-102 -120M44 106L50 10L28 -90L60 -212M44 106L102 40M44 106L100 170
     M44 106L10 212M44 106L-40 130L-102 112M-20 40L-102 24M50 10L102 -60M-44 -50L28 -90
     M40 70L72 84L78 122L44 142L10 120L12 86ZM-40 130L-20 40L50 10`,
    "white",
    2.5,
    0.9,
  );

export const laptop: Drawing = (colour) =>
  box(-230, -170, [460, 300], 18, INK) +
  box(-216, -156, [432, 268], 6, colour) +
  disc(120, -80, 30, "#ffe9a8") +
  shape("M-216 112L-90 -50L0 50L60 -4L216 112Z", "white", 0.35) +
  shape("M-285 128H285Q280 158 250 158H-250Q-280 158 -285 128Z", STEEL) +
  box(-45, 128, [90, 10], 5, "#9aa4b1");

const WHEEL =
  range(0, 180, 15)
    .map((angle) => moved(`rotate(${angle})`, line("M-108 0H108", "#7c8796", 1.5)))
    .join("") +
  line(circlePath(0, 0, 108), STEEL, 8) +
  line(circlePath(0, 0, 117), INK, 12);

export const bicycle: Drawing = (colour) =>
  moved("translate(-185 80)", WHEEL) +
  moved("translate(185 80)", WHEEL) +
  line("M-185 68L-30 64M-185 92L-30 120", INK, 3) +
  tube("M-78 -80L-90 -124M122 -92L114 -130L146 -138", STEEL, 9) +
  tube("M-30 92L-185 80L-78 -80L-30 92L132 -56M-78 -80L122 -92L160 30L185 80", colour, 13) +
  line("M146 -138H176a27 27 0 0 1 0 54H164", INK, 10) +
  shape("M-132 -142Q-90 -136 -46 -138Q-40 -126 -84 -120Q-134 -116 -132 -142Z", INK) +
  disc(-30, 92, 29, INK) +
  disc(-30, 92, 21, STEEL) +
  line("M-30 92L2 136H-12H20", INK, 8);

const LENS = "M28 -34Q110 -70 200 -40Q208 80 116 84Q36 84 28 -34Z";

const halfOfGlasses: Drawing = (colour) =>
  tube("M206 -38L150 -150Q136 -172 112 -140", colour, 11) +
  shape(LENS, "#eaf6ff", 0.7) +
  line("M70 22L112 -28M96 30L126 -6", "white", 7, 0.9) +
  tube(`${LENS}M0 -30Q16 -30 28 -20`, colour, 15);

export const glasses: Drawing = (colour) =>
  moved("translate(0 40) scale(1.25)", halfOfGlasses(colour)) +
  moved("translate(0 40) scale(-1.25 1.25)", halfOfGlasses(colour));

export const brokenGlasses: Drawing = (colour) =>
  moved(
    "translate(36 20) rotate(16) scale(1.2)",
    halfOfGlasses(colour),
    line("M140 20L60 -30M140 20L150 -46M140 20L192 8M140 20L130 76M140 20L62 50", INK, 2, 0.6),
  ) + moved("translate(-30 50) rotate(-9) scale(-1.2 1.2)", halfOfGlasses(colour));

export const ring: Drawing = (colour) =>
  tube(circlePath(0, 60, 125), "#e3b341", 28) +
  shape("M-52 -170H52L90 -124L0 -46L-90 -124Z", colour) +
  shape("M-52 -170H0L-34 -124L0 -46L-90 -124Z", "white", 0.3) +
  line("M-90 -124H90M-52 -170L0 -46L52 -170M-34 -124L0 -170L34 -124", "white", 3, 0.8) +
  line("M130 -190v44M108 -168h44M-140 -110v26M-153 -97h26", "white", 5);

export const backpack: Drawing = (colour) =>
  line("M-44 -176q44 -80 88 0", INK, 14) +
  box(-180, 20, [360, 150], 30, INK) +
  shape(
    "M-150 170V-50Q-150 -186 0 -186T150 -50V170Q150 204 116 204H-116Q-150 204 -150 170Z",
    colour,
  ) +
  box(-104, 30, [208, 140], 22, "#ffffff38") +
  line("M-116 -20Q-120 -152 0 -152T116 -20M-84 66H84V96", "white", 5, 0.8) +
  box(-24, -80, [48, 48], 8, "#d9ae78");

export const receipt: Drawing = (colour) =>
  shape(`M-150 -225H150V210${"l-15 15l-15 -15".repeat(10)}Z`, "#fffdf8") +
  disc(-92, -168, 24, colour) +
  line("M-48 -178H70M-112 132H-50M50 132H112", INK, 12) +
  line("M-48 -154H30M-112 96H112", STEEL, 5) +
  [20, -20, 40, 0]
    .map((end, row) => line(`M-112 ${row * 42 - 80}H${end}m${76 - end} 0H112`, "#8b95a3", 8))
    .join("");
