import type { Language } from "@rainpot/contract/core";
import { Calendar, de, en, registerTranslation } from "react-native-paper-dates";

interface Props {
  language: Language;
  locale: string;
  day: Date;
  range: { start: Date; end: Date };
  onChange: (day: Date) => void;
}

/** Loaded on first use. */
export default function MonthCalendar({ language, locale, day, range, onChange }: Props) {
  // The calendar looks its words up by the exact locale: `en` would not serve `en-GB`.
  registerTranslation(locale, { en, de }[language]);
  return (
    <Calendar
      mode="single"
      locale={locale}
      startWeekOnMonday={locale !== "en-US"}
      date={day}
      startYear={range.start.getFullYear()}
      endYear={range.end.getFullYear()}
      validRange={{ startDate: range.start, endDate: range.end }}
      onChange={({ date }) => date && onChange(date)}
    />
  );
}
