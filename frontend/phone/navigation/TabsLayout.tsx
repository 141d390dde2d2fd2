import { Icon } from "@expense/common/components/Icon";
import { CountBadge } from "@expense/common/components/Pill";
import { TopLevelContext } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { Touchable } from "@expense/common/components/Touchable";
import { useDestinations } from "@expense/common/navigation/use-destinations";
import { classes } from "@expense/common/theme/theme";
import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

function TabBar({ routeName = "index" }: { routeName?: string }) {
  const tabs = useDestinations().filter(({ phone }) => phone === "tab");
  const { bottom } = useSafeAreaInsets();
  const activePath = `/${routeName.replace(/\/?index$/, "")}`;
  return (
    <View
      role="tablist"
      className="flex-row bg-surface-container px-1.5 pt-1.5"
      style={{ paddingBottom: Math.max(bottom, 6) }}
    >
      {tabs.map(({ path, icon, label, count }) => {
        const active = path === activePath;
        return (
          <Touchable
            key={path}
            role="tab"
            aria-selected={active}
            aria-label={count ? `${label} (${count})` : label}
            onPress={() => router.navigate(path)}
            className={classes(
              "min-h-14 flex-1 items-center justify-center gap-0.5 rounded-2xl",
              active ? "bg-primary" : "bg-transparent",
            )}
          >
            <View>
              <Icon icon={icon} color={active ? "onPrimary" : "onSurfaceVariant"} />
              <CountBadge count={count} className="absolute -top-1.5 left-4" />
            </View>
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className={active ? "text-on-primary" : "text-on-surface-variant"}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <TopLevelContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => <TabBar routeName={state.routes[state.index]?.name} />}
      />
    </TopLevelContext>
  );
}
