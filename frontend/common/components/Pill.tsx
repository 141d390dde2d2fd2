import { View } from "react-native";

import { classes, TONES, type Tone } from "@expense/common/theme/theme";

import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";

export function Pill({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: Glyph }) {
  return (
    <View
      className={classes(
        "max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1",
        TONES[tone].fill,
      )}
    >
      {icon && <Icon icon={icon} color={TONES[tone].color} size={13} />}
      <Text variant="small" className={classes("shrink", TONES[tone].text)}>
        {label}
      </Text>
    </View>
  );
}

/** How many things wait behind an icon. Nothing for none. */
export function CountBadge({ count = 0, className }: { count?: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View className={classes("min-w-5 items-center rounded-full bg-error px-1.5 py-0.5", className)}>
      <Text variant="small" className="text-on-error" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
