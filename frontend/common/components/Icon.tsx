import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { classes, TONES, useColors, type ColorRole, type Tone } from "@expense/common/theme/theme";

/** An import from `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

type Props = { icon: Glyph; color?: ColorRole; size?: number };

export function Icon({ icon: Drawing, color = "onSurfaceVariant", size = 22 }: Props) {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} />
    </View>
  );
}

export function IconDisc({ icon, tone = "primary" }: { icon: Glyph; tone?: Tone }) {
  return (
    <View className={classes("h-11 w-11 items-center justify-center rounded-full", TONES[tone].fill)}>
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
