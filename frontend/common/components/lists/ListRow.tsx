import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, IconDisc, type Glyph } from "@expense/common/components/Icon";
import { Text } from "@expense/common/components/Text";
import { Touchable } from "@expense/common/components/Touchable";
import { classes, type Tone } from "@expense/common/theme/theme";

type Props = {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon's disc. */
  leading?: ReactNode;
  /** Beside the title, such as an amount. */
  value?: string;
  /** Under the value, or at the end of a row that has none. */
  trailing?: ReactNode;
  /** Under the subtitle, side by side: pills, mostly. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox for a screen reader. */
  checked?: boolean;
  className?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
  onPress,
  checked,
  className,
}: Props) {
  const frame = classes("min-h-16 flex-row items-center gap-3 px-4 py-2.5", className);
  const hasValue = value !== undefined;
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          {hasValue && <Text variant="strong">{value}</Text>}
        </View>
        {!!(subtitle || (hasValue && trailing)) && (
          <View className="flex-row items-center gap-3">
            <Text variant="caption" numberOfLines={subtitle?.includes("\n") ? 3 : 2} className="flex-1">
              {subtitle}
            </Text>
            {hasValue && !!trailing && <View>{trailing}</View>}
          </View>
        )}
        {!!children && <View className="flex-row flex-wrap gap-1.5 pt-0.5">{children}</View>}
      </View>
      {!hasValue && !!trailing && <View>{trailing}</View>}
    </>
  );
  if (!onPress) return <View className={frame}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
      onPress={() => onPress()}
      className={classes("web:rounded-xl web:hover:bg-surface-container-low", frame)}
    >
      {content}
    </Touchable>
  );
}

type MenuRowProps = { icon: Glyph; label: string; value?: string; destructive?: boolean; onPress: () => void };

/** A row of Settings or of a menu. */
export function MenuRow({ icon, label, value, destructive, onPress }: MenuRowProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-4 border-b border-surface-container-high py-2 web:outline-offset-2 web:hover:bg-surface-container-low"
    >
      <Icon icon={icon} color={destructive ? "error" : "primary"} />
      <Text className={classes("flex-1", destructive && "text-error")}>{label}</Text>
      {!!value && <Text variant="caption">{value}</Text>}
      <Icon icon={ChevronRight} color="outline" size={20} />
    </Touchable>
  );
}
