import { box, INK, line, moved, oval, shape, STEEL, tube, type Drawing } from "./shapes";

const bell: Drawing = (colour) =>
  shape("M0 -9C90 -12 135 -28 165 -88V88C135 28 90 12 0 9Z", colour) +
  shape("M0 4C90 6 135 14 165 40V88C135 28 90 12 0 9Z", INK, 0.16) +
  line("M10 -4C85 -7 122 -20 146 -48", "white", 5, 0.6) +
  oval(165, 0, [22, 90], colour) +
  oval(167, 0, [15, 80], "#00000055");

const MOUTHPIECE =
  shape("M0 -6L-26 -7L-44 -17V17L-26 7L0 6Z", STEEL) + box(-50, -19, [8, 38], 4, "#eef1f5");

const valve = (x: number, colour: string) =>
  line(`M${x} -78V-108`, STEEL, 7) +
  tube(`M${x} -68V84`, colour, 25) +
  box(x - 16, -120, [32, 12], 5, "#fbf7ee");

export const trumpet: Drawing = (colour) =>
  tube("M130 -40H-140a47 47 0 0 0 0 94H-50", colour, 17) +
  tube("M-255 -14H120a36 36 0 0 1 0 72H20", colour, 15) +
  tube("M20 14H84a12 12 0 0 1 0 24H20", colour, 10) +
  [-56, -20, 16].map((x) => valve(x, colour)).join("") +
  moved("translate(120 -40)", bell(colour)) +
  moved("translate(-255 -14)", MOUTHPIECE);

export const dentedTrumpet: Drawing = (colour) =>
  trumpet(colour) +
  shape("M226 -64L250 -84L244 -56L266 -44L240 -34L248 -8L218 -30Z", INK, 0.35) +
  line("M250 -84L244 -56L266 -44L240 -34L248 -8", "white", 3, 0.85);

export const trombone: Drawing = (colour) =>
  tube("M-170 -80V10M-100 10V70M-50 10V70", STEEL, 8) +
  tube("M-40 -80H-250a45 45 0 0 0 0 90H280a30 30 0 0 1 0 60H-130", colour, 13) +
  moved("translate(-50 -80) scale(0.95)", bell(colour)) +
  moved("translate(-130 70)", MOUTHPIECE);

export const drum: Drawing = (colour) =>
  shape("M-190 -40V90a190 62 0 0 0 380 0V-40Z", colour) +
  tube("M-190 90a190 62 0 0 0 380 0", STEEL, 12) +
  tube("M-160 -4V122M-85 16V144M0 22V152M85 16V144M160 -4V122", STEEL, 8) +
  oval(0, -40, [196, 68], STEEL) +
  oval(0, -42, [182, 57], "#fbf7ee") +
  tube("M-230 -170L30 -50M230 -180L-20 -36", "#d9ae78", 11);
