import { useEffect, useRef, useState, type Ref } from "react";
import { Platform, ScrollView, View } from "react-native";

import { classes } from "@expense/common/theme/theme";

import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type Option<Value> = { value: Value; label: string; icon?: Glyph };

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** One line that scrolls sideways, as above a list. Otherwise they wrap. */
  scroll?: boolean;
  /** Gets the chip that Tab stops at. */
  ref?: Ref<View>;
};

/** A line that scrolls keeps this much in sight before its chosen chip. */
const LEAD_IN = 112;

/** One of a few, in one tap. */
export function Chips<Value>({ label, options, value, onChange, disabled, scroll, ref }: Props<Value>) {
  const tabStop = options.find((option) => option.value === value) ?? options[0];
  const strip = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, number>>({});
  const place = places[String(value)];
  useEffect(() => void (place !== undefined && strip.current?.scrollTo({ x: Math.max(0, place - LEAD_IN) })), [place]);
  const chips = (
    <View role="radiogroup" aria-label={label} className={classes("flex-row gap-x-2", scroll ? "px-4" : "flex-wrap")}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            ref={option === tabStop ? ref : undefined}
            tabIndex={Platform.OS === "web" && (disabled || option !== tabStop) ? -1 : 0}
            role="radio"
            aria-checked={chosen}
            onLayout={
              scroll
                ? ({ nativeEvent: { layout } }) =>
                    setPlaces((known) => ({ ...known, [String(option.value)]: layout.x }))
                : undefined
            }
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className="max-w-full justify-center rounded-2xl py-1 web:outline-offset-0"
          >
            <View
              className={classes(
                "min-h-9 flex-row items-center gap-1.5 rounded-xl border px-3",
                chosen ? "border-primary bg-primary" : "border-outline-variant",
              )}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={chosen ? "onPrimary" : "primary"} />}
              <Text
                variant="label"
                className={classes("shrink", chosen ? "text-on-primary" : "text-on-surface-variant")}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
