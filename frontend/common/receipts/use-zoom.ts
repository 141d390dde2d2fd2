import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useState, type KeyboardEvent } from "react";
import { Platform } from "react-native";

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 3;
const KEY_STEP = 80;
const ARROWS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [KEY_STEP, 0],
  ArrowRight: [-KEY_STEP, 0],
  ArrowUp: [0, KEY_STEP],
  ArrowDown: [0, -KEY_STEP],
};

export type Frame = { width: number; height: number };

/** Pinch, double tap and drag. Until the image is zoomed, a drag is left to the screen that scrolls behind it. */
export function useZoom({ width, height }: Frame) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [zoomed, setZoomed] = useState(false);

  function within(offset: number, side: number, zoom: number) {
    "worklet";
    return clamp(offset, (side * (1 - zoom)) / 2, (side * (zoom - 1)) / 2);
  }
  /** The point `at`, in the frame, stays where it is. */
  function zoomTo(wanted: number, at: { x: number; y: number }, animated: boolean) {
    "worklet";
    const zoom = clamp(wanted, 1, MAX_ZOOM);
    const growth = zoom / scale.value;
    const toX = within(x.value * growth + (at.x - width / 2) * (1 - growth), width, zoom);
    const toY = within(y.value * growth + (at.y - height / 2) * (1 - growth), height, zoom);
    x.value = animated ? withTiming(toX) : toX;
    y.value = animated ? withTiming(toY) : toY;
    scale.value = animated ? withTiming(zoom) : zoom;
    scheduleOnRN(setZoomed, zoom > 1);
  }
  function moveBy(changeX: number, changeY: number) {
    "worklet";
    x.value = within(x.value + changeX, width, scale.value);
    y.value = within(y.value + changeY, height, scale.value);
  }
  function onKeyDown(event: KeyboardEvent) {
    const step = ARROWS[event.key];
    if (!zoomed || !step || event.altKey) return;
    event.preventDefault();
    moveBy(...step);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(scale.value * scaleChange, { x: focalX, y: focalY }, false),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((at) => zoomTo(scale.value > 1 ? 1 : DOUBLE_TAP_ZOOM, at, true)),
    Gesture.Pan()
      .enabled(zoomed)
      .onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
  );
  return {
    gesture,
    zoomed,
    /** For the frame: the arrows move the image while one of its buttons has the focus. */
    keys: Platform.OS === "web" ? { onKeyDown } : {},
    zoomBy: (factor: number) => zoomTo(scale.value * factor, { x: width / 2, y: height / 2 }, true),
    style: useAnimatedStyle(() => ({
      transform: [{ translateX: x.value }, { translateY: y.value }, { scale: scale.value }],
    })),
  };
}
