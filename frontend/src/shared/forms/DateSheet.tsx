import { clamp } from "date-fns/clamp";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useFormat } from "../i18n/useFormat";
import { MODEST_TEXT } from "../theme/fonts";
import { space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Button } from "../ui/Button";
import { lazyPart } from "../ui/lazyPart";
import { Sheet } from "../ui/Sheet";

const MonthCalendar = lazyPart(() => import("./MonthCalendar"));

interface Props {
  title: string;
  date: string | undefined;
  min: string;
  max: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

/** The calendar works in the device's zone, so dates are read and written in that zone too. */
export function DateSheet({ title, date, min, max, onPick, onClose }: Props) {
  const { t } = useTranslation("ui");
  const { language, locale } = useFormat();
  const range = { start: parseISO(min), end: parseISO(max) };
  const [day, setDay] = useState(() => clamp(date ? parseISO(date) : new Date(), range));
  const picked = lightFormat(day, "yyyy-MM-dd");

  // The calendar fades the month's name, which leaves a muted colour too faint.
  const theme = useAppTheme();
  const legible = useMemo(
    () => ({
      ...theme,
      ...MODEST_TEXT.theme,
      colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
    }),
    [theme],
  );

  function pick() {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("useDay", { day: picked })} onPress={pick} />}
    >
      <View style={styles.frame}>
        <View style={styles.calendar}>
          <ThemeProvider theme={legible}>
            <MonthCalendar
              language={language}
              locale={locale}
              day={day}
              range={range}
              onChange={setDay}
            />
          </ThemeProvider>
        </View>
      </View>
    </Sheet>
  );
}

/** A month of six weeks. */
const CALENDAR_HEIGHT = 420;
/** The calendar's buttons are 40 points high, and it has no setting for their size. */
const ENLARGEMENT = TOUCH_TARGET / 40;

const styles = StyleSheet.create({
  frame: {
    height: CALENDAR_HEIGHT * ENLARGEMENT,
    margin: -space.page,
    marginTop: -space.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  calendar: {
    width: `${100 / ENLARGEMENT}%`,
    height: CALENDAR_HEIGHT,
    overflow: "hidden",
    transform: [{ scale: ENLARGEMENT }],
  },
});
