import { useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { outOfReach } from "../../platform/focus";
import { space } from "../../theme/metrics";
import { lazyPart } from "../lazyPart";
import type { Bars, Steps } from "./Plot";

const Plot = lazyPart(() => import("./Plot"));

const PLOT_HEIGHT = 140;

interface Props {
  plot: Steps | Bars;
  /** What the chart shows, for those who cannot see it. */
  description: string;
}

/** A plot as wide as its card. The children label its horizontal axis. */
export function Chart({ plot, description, children }: PropsWithChildren<Props>) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View {...outOfReach(true)} style={styles.plot}>
        {width > 0 && <Plot {...plot} width={width} height={PLOT_HEIGHT} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + space.page, overflow: "hidden", pointerEvents: "none" },
});
