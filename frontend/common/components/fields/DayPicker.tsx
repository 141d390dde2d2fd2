import { dayParts, makeDay, type Day } from "@expense/domain/dates";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { Platform, View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { Dialog } from "@expense/common/components/Dialog";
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
  // iOS reports a turn of its month wheel as a choice, so there the day is a draft until Done.
  const [draft, setDraft] = useState<Day | null>(null);
  const close = () => setDraft(null);
  const calendar = (shown: Day, onPick: (day: Day) => void) =>
    ({
      mode: "date",
      value: localNoon(shown),
      maximumDate: max ? localNoon(max) : undefined,
      onValueChange: (_event: unknown, date: Date) =>
        onPick(makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate()) ?? shown),
    }) as const;
  function open() {
    // As a component, Android's dialog would jump back to `value` each time the screen is drawn again.
    if (Platform.OS === "android") DateTimePickerAndroid.open(calendar(value || today(), onChange));
    else setDraft(value || today());
  }
  function done(day: Day) {
    close();
    onChange(day);
  }
  return (
    <>
      <PickerButton
        label={label}
        text={value ? format.day(value) : undefined}
        icon={Calendar}
        disabled={disabled}
        onPress={open}
      />
      {/* In a dialog, because the calendar is wider than a field that shares its row. */}
      {draft !== null && (
        <Dialog
          title={label}
          onClose={close}
          actions={
            <>
              <Button variant="text" label={t.cancel} onPress={close} />
              <Button label={t.done} onPress={() => done(draft)} />
            </>
          }
        >
          <View className="-mx-5 items-center">
            <DateTimePicker {...calendar(draft, setDraft)} display="inline" locale={language} accentColor={primary} />
          </View>
        </Dialog>
      )}
    </>
  );
}
