import type { Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";

import { classes } from "@expense/common/theme/theme";

import { CHOICE_KEYS } from "./choice-keys";

/** Any surface that can be pressed. It is large enough for a thumb and shows the press. */
export function Touchable({ className, ...props }: PressableProps & { ref?: Ref<View> }) {
  return (
    <Pressable
      role="button"
      {...CHOICE_KEYS}
      {...props}
      className={classes("min-h-11 active:opacity-60 web:-outline-offset-2 web:hover:opacity-90", className)}
    />
  );
}
