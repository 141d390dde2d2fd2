import { Text as NativeText, type TextProps } from "react-native";

import { FACES } from "@expense/common/theme/fonts";
import { classes } from "@expense/common/theme/theme";

const VARIANTS = {
  figure: { face: FACES.display, size: "text-[40px] leading-[52px]" },
  title: { face: FACES.display, size: "text-2xl" },
  heading: { face: FACES.medium, size: "text-lg" },
  strong: { face: FACES.medium, size: "text-base" },
  body: { face: FACES.body, size: "text-base" },
  label: { face: FACES.medium, size: "text-sm" },
  caption: { face: FACES.body, size: "text-sm text-on-surface-variant" },
  small: { face: FACES.medium, size: "text-xs" },
};

type Props = TextProps & { variant?: keyof typeof VARIANTS };

export function Text({ variant = "body", className, style, ...props }: Props) {
  const { face, size } = VARIANTS[variant];
  return <NativeText {...props} className={classes("text-on-surface", size, className)} style={[face, style]} />;
}
