import { dayParts, makeDay, type Day } from "@expense/domain/dates";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { Platform } from "react-native";

import { Button } from "@expense/common/components/Button";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { today, useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";
import { useColors } from "@expense/common/theme/theme";

import type { BrowserControl } from "./field";
import { PickerButton } from "./PickerButton";

export type DayPickerProps = BrowserControl & {
  label: string;
  value: Day;
  max?: Day;
  disabled?: boolean;
  onChange: (day: Day) => void;
};

// The picker thinks in the phone's zone. A day goes in and comes out by its local parts, so no zone can shift it.
function localNoon(day: Day) {
  const { year, month, date } = dayParts(day);
  return new Date(year, month - 1, date, 12);
}

export function DayPicker({ label, value, max, disabled, onChange }: DayPickerProps) {
  const t = useCommonStrings();
  const format = useFormat();
  const language = useLanguage();
  const { primary } = useColors();
  const [open, setOpen] = useState(false);
  const shown = value || today();
  const calendar = {
    mode: "date",
    value: localNoon(shown),
    maximumDate: max ? localNoon(max) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate()) ?? ""),
  } as const;
  // iOS reports a turn of its month wheel as a choice, and no tap on the day that is already marked: hence Done.
  function done() {
    setOpen(false);
    onChange(shown);
  }
  return (
    <>
      <PickerButton
        label={label}
        text={value ? format.day(value) : undefined}
        icon={Calendar}
        disabled={disabled}
        // As a component, Android's dialog would jump back to `value` each time the screen is drawn again.
        onPress={() => (Platform.OS === "android" ? DateTimePickerAndroid.open(calendar) : setOpen(!open))}
      />
      {open && (
        <>
          <DateTimePicker {...calendar} display="inline" locale={language} accentColor={primary} />
          <Button variant="text" label={t.done} onPress={done} />
        </>
      )}
    </>
  );
}
