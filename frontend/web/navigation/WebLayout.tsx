import { Icon } from "@expense/common/components/Icon";
import { CountBadge, Pill } from "@expense/common/components/Pill";
import { TopLevelContext } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { mayLeave } from "@expense/common/forms/use-leave-guard";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { SignedIn } from "@expense/common/navigation/SignedIn";
import { useDestinations } from "@expense/common/navigation/use-destinations";
import { useMe } from "@expense/common/session/store";
import { useIsTrial } from "@expense/common/session/use-is-trial";
import { classes, useIsWide } from "@expense/common/theme/theme";
import { router, Slot, usePathname } from "expo-router";
import ReceiptJapaneseYen from "lucide-react-native/icons/receipt-japanese-yen";
import type { MouseEvent } from "react";
import { View } from "react-native";

type Destination = ReturnType<typeof useDestinations>[number];

function NavigationLink({
  destination: { path, icon, label, count },
  active,
}: {
  destination: Destination;
  active: boolean;
}) {
  async function follow(event: MouseEvent) {
    if (event.metaKey || event.ctrlKey || event.shiftKey) return;
    event.preventDefault();
    if (await mayLeave()) router.navigate(path);
  }
  return (
    <a
      href={process.env.EXPO_BASE_URL + path}
      aria-current={active ? "page" : undefined}
      onClick={follow}
      className={classes(
        "flex min-h-11 shrink-0 items-center gap-3 rounded-2xl px-4",
        active ? "bg-primary" : "hover:bg-surface-variant",
      )}
    >
      <Icon icon={icon} size={20} color={active ? "onPrimary" : "onSurfaceVariant"} />
      <Text variant="label" className={classes("grow", active ? "text-on-primary" : "text-on-surface-variant")}>
        {label}
      </Text>
      <CountBadge count={count} />
    </a>
  );
}

function Shell() {
  const t = useCommonStrings();
  const me = useMe();
  const isWide = useIsWide();
  const isTrial = useIsTrial();
  const pathname = usePathname();
  const destinations = useDestinations();
  const active = destinations.findLast(({ path }) => `${pathname}/`.startsWith(`${path}/`) || path === pathname);
  return (
    <View className={classes("flex-1", isWide && "flex-row")}>
      <nav
        aria-label={t.menu}
        className={classes(
          "flex shrink-0 gap-1 overflow-auto bg-surface-container",
          isWide ? "w-60 flex-col p-3" : "p-2",
        )}
      >
        {isWide && (
          <View className="flex-row items-center gap-3 px-2 pb-5 pt-3">
            <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary">
              <Icon icon={ReceiptJapaneseYen} color="onPrimary" />
            </View>
            <Text variant="title" className="flex-1 text-lg leading-5 text-primary">
              {t.product}
            </Text>
          </View>
        )}
        {destinations.map((destination) => (
          <NavigationLink key={destination.path} destination={destination} active={destination === active} />
        ))}
        {isWide && (
          <View className="mt-auto gap-0.5 px-2 pb-2 pt-6">
            <Text variant="label">{me.displayName}</Text>
            <Text variant="caption" className="mb-2 text-xs">
              {me.company?.name ?? me.email}
            </Text>
            {isTrial && <Pill tone="warning" label={t.trial} />}
          </View>
        )}
      </nav>
      <TopLevelContext value={active?.path === pathname}>
        <View className="flex-1">
          <Slot />
        </View>
      </TopLevelContext>
    </View>
  );
}

export function WebLayout() {
  return (
    <SignedIn>
      <Shell />
    </SignedIn>
  );
}
