import type { Language } from "@rainpot/contract/core";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { DatePickerModal, de, en, registerTranslation } from "react-native-paper-dates";

interface Props {
  label: string;
  language: Language;
  locale: string;
  date: string | undefined;
  min: string;
  max: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

/** The picker works in the device's zone, so calendar dates are read and written in that zone too. */
export default function DatePicker({
  label,
  language,
  locale,
  date,
  min,
  max,
  onPick,
  onClose,
}: Props) {
  // The picker looks its words up by the exact locale: `en` would not serve `en-GB`.
  registerTranslation(locale, { en, de }[language]);
  return (
    <DatePickerModal
      visible
      mode="single"
      label={label}
      locale={locale}
      startWeekOnMonday={locale !== "en-US"}
      date={parseISO(date ?? max)}
      validRange={{ startDate: parseISO(min), endDate: parseISO(max) }}
      onDismiss={onClose}
      onConfirm={(picked) => {
        if (picked.date) onPick(lightFormat(picked.date, "yyyy-MM-dd"));
        onClose();
      }}
    />
  );
}
