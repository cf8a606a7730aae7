import { Inline } from "../Inline";
import { Muted } from "../Muted";
import { Chart } from "./Chart";
import type { Steps } from "./Plot";
import { roundCeiling, thinOut } from "./series";

interface Props extends Omit<Steps, "scale"> {
  description: string;
  max?: number;
  labelOf: (value: number) => string;
  from: string;
  to: string;
}

export function StepChart({ description, values, marked, max, labelOf, from, to }: Props) {
  const top = max ?? roundCeiling(Math.max(...values));
  const scale = { max: top, labels: [0, top / 2, top].map((value) => labelOf(value)) };
  return (
    <Chart description={description} plot={{ ...thinOut({ values, marked }), scale }}>
      <Inline spread>
        <Muted small>{from}</Muted>
        <Muted small>{to}</Muted>
      </Inline>
    </Chart>
  );
}
