import { clamp } from "date-fns/clamp";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { lazy, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../i18n/useFormat";
import { space, TOUCH_TARGET } from "../theme/metrics";
import { Button } from "../ui/Button";
import { Loading } from "../ui/Loading";
import { Sheet } from "../ui/Sheet";

const MonthCalendar = lazy(() => import("./MonthCalendar"));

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

  function pick() {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.frame}>
        <View style={styles.calendar}>
          <Suspense fallback={<Loading />}>
            <MonthCalendar
              language={language}
              locale={locale}
              day={day}
              range={range}
              onChange={setDay}
            />
          </Suspense>
        </View>
      </View>
      <Button label={t("useDay", { day: picked })} onPress={pick} />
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
    marginHorizontal: -space.page,
    marginVertical: -space.sm,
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
