// Zooming brings Reanimated and Gesture Handler, which outweigh all our screens.
import { View } from "react-native";

import { onDemand } from "@expense/common/components/on-demand";
import { classes } from "@expense/common/theme/theme";

export const ReceiptViewer = onDemand(
  async () => (await import("./ReceiptViewer.tsx")).ReceiptViewer,
  (state, { className }) => (
    <View className={classes("h-80 justify-center overflow-hidden rounded-card bg-surface-variant", className)}>
      {state}
    </View>
  ),
);
