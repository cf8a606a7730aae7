import { lazy, Suspense, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/metrics";
import { Loading } from "../Loading";
import { Notice } from "../Notice";
import type { Bars, Steps } from "./Plot";

function MissingPlot() {
  const { t } = useTranslation("ui");
  return <Notice tone="neutral" icon="offline" message={t("chartMissing")} />;
}

// A saved pool can be opened offline before the plot's script was ever fetched.
const Plot = lazy(() => import("./Plot").catch(() => ({ default: MissingPlot })));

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
      <View aria-hidden style={styles.plot}>
        <Suspense fallback={<Loading />}>
          {width > 0 && <Plot {...plot} width={width} height={PLOT_HEIGHT} />}
        </Suspense>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + space.page, overflow: "hidden", pointerEvents: "none" },
});
