import type { ReactNode } from "react";
import { View } from "react-native";

import { classes } from "@expense/common/theme/theme";

import { Text } from "./Text";

type CardProps = { title?: string; accessory?: ReactNode; className?: string; children: ReactNode };

export function Card({ title, accessory, className, children }: CardProps) {
  return (
    <View className={classes("gap-3 rounded-card border border-outline-variant bg-surface p-4", className)}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          {accessory && <View>{accessory}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

type SummaryProps = { label: string; figure: string; note?: string; children?: ReactNode };

/** One large figure, at the top of a screen. */
export function SummaryCard({ label, figure, note, children }: SummaryProps) {
  return (
    <View className="gap-3 rounded-card bg-primary-container p-5">
      <View>
        <Text variant="label" className="text-on-primary-container">
          {label}
        </Text>
        <Text variant="figure" className="text-on-primary-container" numberOfLines={1} adjustsFontSizeToFit>
          {figure}
        </Text>
        {note !== undefined && (
          <Text variant="caption" className="text-on-primary-container">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** A label with its value, in a card. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text variant="caption" className="max-w-[50%] shrink-0">
        {label}
      </Text>
      {typeof children === "string" || typeof children === "number" ? (
        <Text className="shrink text-right" selectable>
          {children}
        </Text>
      ) : (
        <View className="shrink">{children}</View>
      )}
    </View>
  );
}
