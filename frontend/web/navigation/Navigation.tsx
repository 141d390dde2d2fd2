import { Icon } from "@expense/common/components/Icon";
import { CountBadge, Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { focusHeading } from "@expense/common/components/use-page";
import { mayLeave } from "@expense/common/forms/unsaved";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import type { useDestinations } from "@expense/common/navigation/use-destinations";
import { useMe } from "@expense/common/session/store";
import { useIsTrial } from "@expense/common/session/use-is-trial";
import { classes, useIsWide } from "@expense/common/theme/theme";
import { router, usePathname } from "expo-router";
import Menu from "lucide-react-native/icons/menu";
import ReceiptJapaneseYen from "lucide-react-native/icons/receipt-japanese-yen";
import { useRef, type MouseEvent } from "react";
import { View } from "react-native";

type Destination = ReturnType<typeof useDestinations>[number];
type LinkProps = { destination: Destination; active: boolean; onFollow: () => void };

function NavigationLink({ destination: { path, icon, label, count }, active, onFollow }: LinkProps) {
  const isHere = usePathname() === path;
  async function follow(event: MouseEvent) {
    if (event.metaKey || event.ctrlKey || event.shiftKey) return;
    event.preventDefault();
    onFollow();
    if (isHere) focusHeading(document);
    else if (await mayLeave()) router.navigate(path);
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

function Brand() {
  return (
    <View className="shrink flex-row items-center gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary">
        <Icon icon={ReceiptJapaneseYen} color="onPrimary" />
      </View>
      <Text variant="title" className="shrink text-lg leading-5 text-primary">
        {useCommonStrings().product}
      </Text>
    </View>
  );
}

function Account() {
  const t = useCommonStrings();
  const me = useMe();
  const isTrial = useIsTrial();
  return (
    <View className="mt-auto gap-0.5 px-2 pb-2 pt-6">
      <Text variant="label">{me.displayName}</Text>
      <Text variant="caption" className="mb-2 text-xs">
        {me.company?.name ?? me.email}
      </Text>
      {isTrial && <Pill tone="warning" label={t.trial} />}
    </View>
  );
}

/** Down the side of a wide window. A narrow one has a bar, whose button opens the same list. */
export function Navigation({ destinations, active }: { destinations: Destination[]; active?: Destination }) {
  const t = useCommonStrings();
  const menu = useRef<HTMLDivElement>(null);
  const links = destinations.map((destination) => (
    <NavigationLink
      key={destination.path}
      destination={destination}
      active={destination === active}
      onFollow={() => menu.current?.hidePopover()}
    />
  ));

  if (useIsWide()) {
    return (
      <nav aria-label={t.menu} className="flex w-60 shrink-0 flex-col gap-1 overflow-auto bg-surface-container p-3">
        <button
          type="button"
          onClick={() => focusHeading(document)}
          className="absolute left-3 top-5 z-10 min-h-12 w-[216px] rounded-2xl bg-primary text-sm font-medium text-on-primary [&:not(:focus)]:sr-only"
        >
          {t.skipToContent}
        </button>
        <View className="px-2 pb-5 pt-3">
          <Brand />
        </View>
        {links}
        <Account />
      </nav>
    );
  }
  return (
    <nav aria-label={t.menu} className="flex items-center justify-between gap-3 bg-surface-container py-2 pl-4 pr-2">
      <Brand />
      <button
        type="button"
        popoverTarget="menu"
        className="flex min-h-11 shrink-0 items-center gap-2 rounded-2xl px-3 text-sm font-medium hover:bg-surface-variant"
      >
        <CountBadge count={destinations.reduce((sum, { count = 0 }) => sum + count, 0)} />
        {t.menu}
        <Icon icon={Menu} />
      </button>
      <div
        ref={menu}
        id="menu"
        popover="auto"
        className="inset-auto right-2 top-16 max-h-[calc(100%-5rem)] w-72 rounded-card border border-outline-variant bg-surface-container p-3 shadow-xl"
      >
        <div className="flex flex-col gap-1">
          {links}
          <Account />
        </div>
      </div>
    </nav>
  );
}
