import type { ReactNode } from "react";
import { View } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { classes, useColors, type ColorRole } from "@expense/common/theme/theme";

import { Icon, type Glyph } from "./Icon";
import { Touchable } from "./Touchable";

const MODES = { filled: "contained", tonal: "contained-tonal", outlined: "outlined", text: "text" } as const;

/** Paper keeps a label on one line, and would cut it short at the largest text sizes. */
const MAX_LABEL_SCALE = 1.5;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof MODES;
  icon?: Glyph;
  destructive?: boolean;
  /** Shows progress and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** For its place in the layout, such as `flex-1`. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "filled",
  icon: Drawing,
  destructive,
  busy,
  disabled,
  className,
}: Props) {
  const colors = useColors();
  const warning =
    variant === "filled" ? { buttonColor: colors.error, textColor: colors.onError } : { textColor: colors.error };
  return (
    <View className={className}>
      <PaperButton
        mode={MODES[variant]}
        accessibilityLabel={label}
        icon={Drawing && (({ color }) => <Drawing color={color} size={20} />)}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        loading={busy}
        disabled={disabled}
        onPress={() => void (busy || onPress())}
        style={{ borderRadius: 24 }}
        contentStyle={{ minHeight: 48 }}
        {...(destructive && warning)}
      >
        {label}
      </PaperButton>
    </View>
  );
}

type IconButtonProps = Pick<Props, "label" | "onPress" | "disabled" | "className"> & { icon: Glyph; color?: ColorRole };

export function IconButton({ label, icon, color, onPress, disabled, className }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes("h-11 w-11 items-center justify-center rounded-full", disabled && "opacity-40", className)}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

/** Buttons side by side, wrapping when they do not fit. Give each `className="grow"` to fill the row. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center justify-end gap-3">{children}</View>;
}
