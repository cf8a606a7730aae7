import { View } from "react-native";
import { space } from "../../theme/metrics";
import { Inline } from "../Inline";
import { Muted } from "../Muted";
import { Chart } from "./Chart";
import type { Steps } from "./Plot";
import { roundCeiling, thinOut } from "./series";

const LETTER_WIDTH = 7;

interface Props extends Omit<Steps, "scale"> {
  description: string;
  max?: number;
  labelOf: (value: number) => string;
  from: string;
  to: string;
}

export function StepChart({ description, values, marked, max, labelOf, from, to }: Props) {
  const top = max ?? roundCeiling(Math.max(...values));
  const labels = [0, top / 2, top].map((value) => labelOf(value));
  const width = Math.max(...labels.map((label) => label.length)) * LETTER_WIDTH + space.xs;
  const scale = { max: top, labels, width };
  return (
    <Chart description={description} plot={{ ...thinOut({ values, marked }), scale }}>
      <Inline spread style={{ marginLeft: width }}>
        <Muted small>{from}</Muted>
        <View style={{ marginLeft: "auto" }}>
          <Muted small>{to}</Muted>
        </View>
      </Inline>
    </Chart>
  );
}
