import { useIsWide } from "@expense/common/theme/theme";

import { Button } from "./Button";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A screen's main action. Pass it as the `floating` of `Screen`. */
export function FloatingButton({ label, icon, onPress }: { label: string; icon: Glyph; onPress: () => void }) {
  if (useIsWide()) return <Button label={label} icon={icon} onPress={onPress} />;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2.5 rounded-card bg-primary pl-5 pr-6 web:outline-offset-2"
      style={{ boxShadow: "0 4px 12px rgba(0, 0, 0, 0.28)" }}
    >
      <Icon icon={icon} color="onPrimary" size={24} />
      <Text variant="strong" className="text-on-primary">
        {label}
      </Text>
    </Touchable>
  );
}
