import type { Steps } from "./Plot";

type Series = Pick<Steps, "values" | "marked">;

export const MOST_STEPS = 200;

/** Keeps the lowest and highest value of each stretch, where an average would hide the dips. */
export function thinOut({ values, marked }: Series): Series {
  if (values.length <= MOST_STEPS) return { values, marked };

  const thinned: Series = { values: [] };
  const placeOf = (step: number) => Math.floor((step * values.length) / MOST_STEPS);
  for (let step = 0; step < MOST_STEPS; step += 2) {
    const start = placeOf(step);
    const stretch = values.slice(start, placeOf(step + 2));
    const lowest = stretch.indexOf(Math.min(...stretch));
    const highest = stretch.lastIndexOf(Math.max(...stretch));
    for (const [place, value] of stretch.entries()) {
      const isMarked = start + place === marked;
      if (isMarked) thinned.marked = thinned.values.length;
      if (isMarked || place === lowest || place === highest) thinned.values.push(value);
    }
  }
  return thinned;
}

/** The next round number, which is also whole when halved. */
export function roundCeiling(peak: number) {
  const unit = 10 ** Math.floor(Math.log10(Math.max(peak, 10)));
  return Math.max(1, Math.ceil(peak / unit)) * unit;
}
