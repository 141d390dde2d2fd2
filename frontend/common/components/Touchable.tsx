import { Pressable, type PressableProps } from "react-native";

import { classes } from "@expense/common/theme/theme";

/** Any surface that can be pressed. It is large enough for a thumb and shows the press. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      className={classes("min-h-11 active:opacity-60 web:-outline-offset-2 web:hover:opacity-90", className)}
    />
  );
}
