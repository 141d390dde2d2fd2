import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { createContext, useContext, useState, type ComponentProps, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isRefusal } from "@expense/common/api/errors";
import { CLIENT } from "@expense/common/client";
import { KeyboardAwareScrollView, KeyboardStickyView } from "@expense/common/device/input";
import { useOnline } from "@expense/common/device/use-online";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { goBack } from "@expense/common/navigation/go-back";
import { classes, useIsWide } from "@expense/common/theme/theme";

import { IconButton } from "./Button";
import { Loaded } from "./states";
import { Text } from "./Text";
import { usePage } from "./use-page";

/** True for a screen that the tabs or the side navigation lead to. It has no back button. */
export const TopLevelContext = createContext(false);

const WIDTHS = { narrow: "max-w-3xl", wide: "max-w-6xl", full: "" };

/** The room that content leaves at its end, so that its last row scrolls clear of a floating button. */
export const END_SPACE = 96;

type Props = {
  title: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A `FloatingButton`. On a wide screen it stands beside the title. */
  floating?: ReactNode;
  /** False for a child that scrolls itself, such as a list. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  width?: keyof typeof WIDTHS;
  children: ReactNode;
};

export function Screen({
  title,
  actions,
  footer,
  floating,
  scroll = true,
  scrollRef,
  width = "narrow",
  children,
}: Props) {
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();
  const isTopLevel = useContext(TopLevelContext);
  const isWide = useIsWide();
  const online = useOnline();
  const [footerHeight, setFooterHeight] = useState(0);
  const page = usePage(title);
  const column = classes("w-full self-center", WIDTHS[width]);
  // The tab bar already keeps clear of the home bar.
  const bottom = isTopLevel && CLIENT === "phone" ? 0 : insets.bottom;

  return (
    <View ref={page} role="main" className={classes("flex-1 bg-surface", isWide && "px-4 pt-3")}>
      <View style={{ paddingTop: insets.top }}>
        <View
          className={classes(column, "min-h-16 flex-row items-center gap-1 py-2 pr-4", isTopLevel ? "pl-4" : "pl-1")}
        >
          {!isTopLevel && <IconButton icon={ArrowLeft} color="primary" label={t.back} onPress={goBack} />}
          <Text variant="title" role="heading" numberOfLines={2} className="min-w-0 flex-1 text-primary">
            {title}
          </Text>
          <View className="flex-row items-center gap-2">
            {actions}
            {isWide && floating}
          </View>
        </View>
      </View>
      {!online && (
        <Text variant="small" role="status" className="mb-2 bg-surface-container-high px-4 py-2 text-center">
          {t.offline}
        </Text>
      )}
      <View className="flex-1">
        {/* Before the content, so that the keyboard reaches it without passing through an endless list. */}
        {!!floating && !isWide && (
          <View
            pointerEvents="box-none"
            className={classes(column, "absolute z-10 items-end px-4")}
            style={{ bottom: (footer ? 0 : bottom) + 16 }}
          >
            {floating}
          </View>
        )}
        {scroll ? (
          <KeyboardAwareScrollView ref={scrollRef} bottomOffset={footerHeight + 40} keyboardShouldPersistTaps="handled">
            <View
              className={classes(column, "gap-4 px-4 pt-2")}
              style={{ paddingBottom: bottom + (floating ? END_SPACE : 32) }}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View className={classes(column, "flex-1")} style={{ paddingBottom: footer ? 0 : bottom }}>
            {children}
          </View>
        )}
      </View>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="border-t border-outline-variant bg-surface"
            style={{ paddingBottom: bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <View className={classes(column, "px-4 py-3")}>
              <View className={classes("gap-3", isWide && "min-w-40 max-w-full self-end")}>{footer}</View>
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

type LoadedScreenProps<Data> = Pick<Props, "title" | "width"> & ComponentProps<typeof Loaded<Data>>;

/** For a screen whose title or buttons depend on its data: `children` draws the whole `Screen` once that is there. */
export function LoadedScreen<Data>({ query, children, ...frame }: LoadedScreenProps<Data>) {
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  return (
    <Screen {...frame}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
