import { Children, type ReactNode } from "react";
import { View } from "react-native";

/** Fields side by side, such as the two ends of a range. They stack where they do not fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => (
        <View className="min-w-40 flex-1">{field}</View>
      ))}
    </View>
  );
}
