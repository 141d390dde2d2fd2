import { useRef } from "react";
import { View, type CellRendererProps, type LayoutChangeEvent } from "react-native";

/**
 * React Native Web wraps each sticky header, which then measures itself as lying at the very top. The list looks its rows
 * up by position, and would fall back to its first few. So a header is placed by what follows it.
 */
export function DayCell({ cellKey, onLayout, index, item, ...props }: CellRendererProps<unknown>) {
  const cell = useRef<View & HTMLElement>(null);
  function placeHeader(event: LayoutChangeEvent) {
    const next = cell.current?.parentElement?.nextElementSibling;
    const { layout } = event.nativeEvent;
    if (next instanceof HTMLElement) layout.y = next.offsetTop - layout.height;
    onLayout?.(event);
  }
  return <View ref={cell} {...props} onLayout={cellKey.endsWith(":header") ? placeHeader : onLayout} />;
}
