/** SVG for one thing in the given colour, centred on the origin and at most 640 by 480. */
export type Drawing = (colour: string) => string;

export const INK = "#232a35";
export const STEEL = "#c9d0d9";

export const line = (path: string, colour: string, width: number, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"
     stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const shape = (path: string, colour: string, opacity = 1) =>
  `<path d="${path}" fill="${colour}" fill-opacity="${opacity}"/>`;

export const box = (x: number, y: number, size: [number, number], corner: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${size[0]}" height="${size[1]}" rx="${corner}" fill="${fill}"/>`;

export const oval = (x: number, y: number, radii: [number, number], fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radii[0]}" ry="${radii[1]}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  oval(x, y, [radius, radius], fill);

export const circlePath = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

export const moved = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join("")}</g>`;

/** A line with a dark edge and a gleam, which makes it look round. */
export const tube = (path: string, colour: string, width: number) =>
  line(path, INK, width + 3, 0.45) +
  line(path, colour, width) +
  moved(`translate(0 ${-width / 5})`, line(path, "white", width / 4, 0.5));
