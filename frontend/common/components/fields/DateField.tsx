import type { Day } from "@expense/domain/dates";
import type { FieldValues } from "react-hook-form";

import { DayPicker } from "./DayPicker";
import { Outline, useField, WithNotes, type FieldProps } from "./field";

/** Holds `YYYY-MM-DD`, or "" for none. */
export function DateField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed> & { max?: Day }) {
  const { label, max, disabled } = props;
  const { field, error, described, notes } = useField(props);
  return (
    <WithNotes {...notes}>
      <Outline label={label} invalid={!!error}>
        <DayPicker
          {...described}
          ref={field.ref}
          label={label}
          value={field.value ?? ""}
          max={max}
          disabled={disabled}
          onChange={field.onChange}
        />
      </Outline>
    </WithNotes>
  );
}
