import { Keyboard } from "react-native";

import { Icon, type Glyph } from "@expense/common/components/Icon";
import { Text } from "@expense/common/components/Text";
import { Touchable } from "@expense/common/components/Touchable";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { classes } from "@expense/common/theme/theme";

type Props = { label: string; text: string | undefined; icon: Glyph; disabled?: boolean; onPress: () => void };

export function PickerButton({ label, text, icon, disabled, onPress }: Props) {
  const t = useCommonStrings();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      disabled={disabled}
      onPress={() => {
        // The choices would unfold behind it.
        Keyboard.dismiss();
        onPress();
      }}
      className="min-h-12 flex-row items-center gap-3 px-4"
    >
      <Text className={classes("flex-1", !text && "text-on-surface-variant")}>{text ?? t.choose}</Text>
      <Icon icon={icon} size={20} />
    </Touchable>
  );
}
