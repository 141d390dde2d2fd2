import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Switch } from "react-native-paper";

import { Text } from "@expense/common/components/Text";

import { useField, WithNotes, type FieldProps } from "./field";

type RowProps = { label: string; hint?: string; value: boolean; disabled?: boolean; onChange: (on: boolean) => void };

export function SwitchRow({ label, hint, value, disabled, onChange }: RowProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-4">
      <View className="flex-1">
        <Text>{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <Switch aria-label={label} value={value} disabled={disabled} onValueChange={onChange} />
    </View>
  );
}

export function SwitchField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>) {
  const { label, hint, disabled } = props;
  const { field, error } = useField(props);
  return (
    <WithNotes error={error}>
      <SwitchRow label={label} hint={hint} disabled={disabled} value={!!field.value} onChange={field.onChange} />
    </WithNotes>
  );
}
