import type { FieldValues } from "react-hook-form";

import { Chips, type Option } from "@expense/common/components/Chips";
import { Text } from "@expense/common/components/Text";

import { Outline, useField, WithNotes, type FieldProps } from "./field";
import { Select } from "./Select";

type Props<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> & {
  options: readonly Option<string | number | null>[];
  /** Shows every option as a chip, in place of a list that opens. */
  chips?: boolean;
};

export function ChoiceField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { label, options, disabled, chips } = props;
  const { field, error, described, notes } = useField(props);
  const choice = { label, options, disabled, value: field.value as string | number | null, onChange: field.onChange };
  return (
    <WithNotes {...notes} flush={chips}>
      {chips ? (
        <>
          <Text variant="caption">{label}</Text>
          <Chips {...choice} ref={field.ref} />
        </>
      ) : (
        <Outline label={label} invalid={!!error}>
          <Select {...choice} {...described} ref={field.ref} />
        </Outline>
      )}
    </WithNotes>
  );
}
