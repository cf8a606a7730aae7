import type { StartProjection } from "@rainpot/contract/outlook";

/** A chance in whole cases of a hundred. Rounding never turns it into a promise, either way. */
export function inHundred(chance: number) {
  const cases = Math.round(chance * 100);
  if (cases === 100) return { nearness: "above", cases: 99 } as const;
  if (cases === 0) return { nearness: "below", cases: 1 } as const;
  return { nearness: "about", cases } as const;
}

/** The sizes worth naming: both ends of the chart, and the chosen size or else one between them. */
export function sizesCompared({
  members,
  chanceBySize,
}: Pick<StartProjection, "members" | "chanceBySize">) {
  const { smallest, chances } = chanceBySize;
  const named = [
    smallest,
    members > smallest ? members : 2 * smallest,
    smallest + chances.length - 1,
  ];
  return chances
    .map((chance, place) => ({ size: smallest + place, chance }))
    .filter(({ size }) => named.includes(size));
}
