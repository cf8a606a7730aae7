import { clamp } from "date-fns/clamp";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useMemo, useState, type KeyboardEvent } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useFormat } from "../i18n/useFormat";
import { singleTabStop } from "../platform/focus";
import { MODEST_TEXT } from "../theme/fonts";
import { space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Button } from "../ui/Button";
import { lazyPart } from "../ui/lazyPart";
import { Muted } from "../ui/Muted";
import { Sheet } from "../ui/Sheet";
import { Stack } from "../ui/Stack";
import { dayAfterKey } from "./calendarKeys";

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
  const [usesKeys, setUsesKeys] = useState(false);
  // The calendar turns to the chosen day's month only when it is drawn anew.
  const [moves, setMoves] = useState(0);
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

  function onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const next = dayAfterKey(event.key, day, range);
    if (!next && event.key !== "Enter") return;
    event.preventDefault();
    if (!next) return pick();
    event.currentTarget.focus();
    setDay(next);
    setMoves(moves + 1);
  }

  // Left to itself, the calendar makes a tab stop of each day and of its hidden list of years.
  const keys = Platform.select<object>({
    web: { tabIndex: 0, onKeyDown, onKeyUp: () => setUsesKeys(true) },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Stack aria-live="polite" gap={space.sm}>
          {usesKeys && (
            <Muted small centered>
              {t("calendar.keys")}
            </Muted>
          )}
          <Button label={t("useDay", { day: picked })} onPress={pick} />
        </Stack>
      }
    >
      <View
        ref={singleTabStop}
        role="group"
        aria-label={t("calendar.name")}
        {...keys}
        style={styles.frame}
      >
        <View style={styles.calendar}>
          <ThemeProvider theme={legible}>
            <MonthCalendar
              key={moves}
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
