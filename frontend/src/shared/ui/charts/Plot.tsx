import { useWindowDimensions } from "react-native";
import { BarChart, LineChart } from "react-native-gifted-charts";
import { typeScale } from "../../theme/fonts";
import { radius, space } from "../../theme/metrics";
import { useAppTheme, type Tone } from "../../theme/theme";

export interface Steps {
  values: number[];
  /** The place of one value to pick out with a dot. */
  marked?: number;
  /** The scale always runs from zero to `max`, with its labels evenly spread. */
  scale: { max: number; labels: string[]; width: number };
}

export interface Bars {
  bars: { value: number; tone: Tone }[];
}

interface Size {
  width: number;
  height: number;
}

const LABEL_SIZE = 11;
const BAR_SHARE = 0.7;

function StepPlot({ values, marked, scale, width, height }: Steps & Size) {
  const { colors, tones } = useAppTheme();
  // The scale has a fixed width, so enlarged labels would be cut off.
  const fontSize = LABEL_SIZE / useWindowDimensions().fontScale;
  const plotWidth = width - scale.width - space.sm;
  // The last value is given twice, so that its step is as wide as the others.
  const points = [...values, ...values.slice(-1)];
  return (
    <LineChart
      stepChart
      areaChart
      // Even a still chart runs its animations, on timers that outlast it.
      animationDuration={0}
      disableScroll
      data={points.map((value, place) => ({ value, hideDataPoint: place !== marked }))}
      width={plotWidth}
      height={height}
      initialSpacing={space.sm}
      endSpacing={space.sm}
      // Both ends leave room for the dot.
      spacing={(plotWidth - 2 * space.sm) / values.length}
      maxValue={scale.max}
      noOfSections={scale.labels.length - 1}
      color={colors.primary}
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.25}
      endOpacity={0.05}
      dataPointsColor={tones.accent.main}
      dataPointsRadius={radius.card}
      rulesType="solid"
      rulesColor={colors.outlineVariant}
      xAxisColor={colors.outline}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelTexts={scale.labels}
      yAxisLabelWidth={scale.width}
      yAxisTextStyle={{ ...typeScale.bodySmall, fontSize, color: colors.onSurfaceVariant }}
    />
  );
}

function BarPlot({ bars, width, height }: Bars & Size) {
  const { colors, tones } = useAppTheme();
  const slot = width / bars.length;
  const gap = slot * (1 - BAR_SHARE);
  return (
    <BarChart
      animationDuration={0}
      disablePress
      disableScroll
      hideRules
      hideYAxisText
      data={bars.map(({ value, tone }) => ({ value, frontColor: tones[tone].main }))}
      width={width - gap}
      height={height}
      maxValue={Math.max(...bars.map(({ value }) => value))}
      barWidth={slot * BAR_SHARE}
      barBorderTopLeftRadius={radius.card}
      barBorderTopRightRadius={radius.card}
      initialSpacing={0}
      endSpacing={0}
      spacing={gap}
      xAxisColor={colors.outline}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={gap / 2}
    />
  );
}

/** Both kinds share one lazy module. With two, the chart library would load before sign-in. */
export default function Plot(props: (Steps | Bars) & Size) {
  return "bars" in props ? <BarPlot {...props} /> : <StepPlot {...props} />;
}
