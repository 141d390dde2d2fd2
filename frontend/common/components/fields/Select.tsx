import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { View } from "react-native";

import type { Option } from "@expense/common/components/Chips";
import { Icon } from "@expense/common/components/Icon";
import { Text } from "@expense/common/components/Text";
import { Touchable } from "@expense/common/components/Touchable";

import type { BrowserControl } from "./field";
import { PickerButton } from "./PickerButton";

export type SelectProps<Value> = BrowserControl & {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
};

/** Unfolds in place, so it also works inside a dialog. */
export function Select<Value>({ label, options, value, disabled, onChange }: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        label={label}
        text={chosen?.label}
        icon={ChevronDown}
        disabled={disabled}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View role="radiogroup" className="border-t border-outline-variant py-1">
          {options.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option === chosen}
              className="min-h-12 flex-row items-center gap-3 px-4"
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            >
              <Text className="flex-1">{option.label}</Text>
              {option === chosen && <Icon icon={Check} color="primary" size={20} />}
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}
