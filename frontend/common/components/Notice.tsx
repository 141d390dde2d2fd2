import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { classes, TONES, type Tone } from "@expense/common/theme/theme";

import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";

const ICONS: Partial<Record<Tone, Glyph>> = { error: CircleAlert, warning: TriangleAlert, success: CircleCheck };

type Props = { tone?: Tone; icon?: Glyph; title?: string; message?: string; children?: ReactNode };

/** Something to know, with the buttons that deal with it as children. */
export function Notice({ tone = "info", icon = ICONS[tone] ?? Info, title, message, children }: Props) {
  const { fill, text, color } = TONES[tone];
  return (
    <View role={tone === "error" ? "alert" : undefined} className={classes("gap-3 rounded-2xl p-4", fill)}>
      <View className="flex-row gap-3">
        <Icon icon={icon} color={color} size={20} />
        <View className="flex-1 gap-1">
          {!!title && (
            <Text variant="label" className={text}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="caption" className={text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {!!children && <View className="flex-row flex-wrap justify-end gap-2">{children}</View>}
    </View>
  );
}
