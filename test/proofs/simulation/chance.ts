import { hash } from "node:crypto";
import { sumBy } from "es-toolkit";

/** The same seed gives the same choices. */
export function seededChance(seed) {
  let draws = 0;
  const fraction = () => hash("sha256", `${seed} ${draws++}`, "buffer").readUIntBE(0, 6) / 2 ** 48;
  const below = (limit) => Math.floor(fraction() * limit);

  return {
    below,
    happens: (probability) => fraction() < probability,
    pick: (choices) => choices[below(choices.length)],
    pickByWeight(choices, weightOf) {
      let left = fraction() * sumBy(choices, weightOf);
      return choices.find((choice) => (left -= weightOf(choice)) < 0);
    },
  };
}
