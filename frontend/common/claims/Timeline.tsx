import type { Claim } from "@expense/domain/api/claims";
import { View } from "react-native";

import { Card } from "@expense/common/components/Card";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";
import { classes } from "@expense/common/theme/theme";

import { momentsOf, type Moment } from "./moments";
import { useClaimStrings } from "./strings";

const DOTS: Record<Moment["state"], string> = {
  done: "border-primary bg-primary",
  refused: "border-error bg-error",
  now: "border-primary",
  ahead: "border-outline-variant",
};

export function Timeline({ claim }: { claim: Claim }) {
  const t = useClaimStrings();
  const moments = momentsOf(claim, { t, format: useFormat(), language: useLanguage() });
  return (
    <Card title={t.timeline.title}>
      <View role="list">
        {moments.map(({ label, state, when, note }, index) => {
          const isLast = index === moments.length - 1;
          return (
            <View role="listitem" key={index} className="flex-row gap-3">
              <View className="items-center gap-1 pt-1">
                <View className={classes("h-3 w-3 rounded-full border-2", DOTS[state])} />
                {!isLast && <View className="w-0.5 flex-1 bg-outline-variant" />}
              </View>
              <View className={classes("flex-1", !isLast && "pb-3")}>
                <Text variant="label" className={classes(state === "ahead" && "text-on-surface-variant")}>
                  {label}
                </Text>
                {!!note && <Text variant="caption">{note}</Text>}
                {!!when && (
                  <Text variant="caption" className="text-xs">
                    {when}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
