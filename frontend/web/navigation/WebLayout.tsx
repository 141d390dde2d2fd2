import { TopLevelContext } from "@expense/common/components/Screen";
import { SignedIn } from "@expense/common/navigation/SignedIn";
import { useDestinations } from "@expense/common/navigation/use-destinations";
import { useMe } from "@expense/common/session/store";
import { classes, useIsWide } from "@expense/common/theme/theme";
import { Navigator } from "expo-router";
import { View } from "react-native";

import { Navigation } from "./Navigation";

const pathOf = ({ name }: { name: string }) => `/${name.replace(/\/?index$/, "")}`;

/**
 * The screens since the last one that the navigation leads to stay beneath the one that shows. Going back then finds
 * a search, a place in a list or a half-filled form as it was left.
 */
function Shell() {
  const isWide = useIsWide();
  const { state, descriptors } = Navigator.useContext();
  // An operator's Home is the desk.
  const hasHome = useMe().role !== "operator";
  const destinations = useDestinations().filter(({ path }) => hasHome || path !== "/");
  const isTopLevel = (route: { name: string }) => destinations.some(({ path }) => path === pathOf(route));
  const routes = state.routes.slice(Math.max(0, state.routes.findLastIndex(isTopLevel)));
  const section = `${pathOf(routes[0] ?? { name: "" })}/`;
  const active = destinations.findLast(({ path }) => section.startsWith(`${path}/`));
  return (
    <View className={classes("flex-1", isWide && "flex-row")}>
      <Navigation destinations={destinations} active={active} />
      <View className="flex-1">
        {routes.map((route) => {
          const isBeneath = route !== routes.at(-1);
          return (
            <div
              key={route.key}
              inert={isBeneath}
              className={classes("absolute inset-0 flex flex-col", isBeneath && "invisible")}
            >
              <TopLevelContext value={isTopLevel(route)}>{descriptors[route.key]?.render()}</TopLevelContext>
            </div>
          );
        })}
      </View>
    </View>
  );
}

/** Has no state of its own, because `NavigationContent` may be drawn only along with its navigator. */
function Content() {
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <Shell />
    </NavigationContent>
  );
}

export function WebLayout() {
  return (
    <SignedIn>
      <Navigator>
        <Content />
      </Navigator>
    </SignedIn>
  );
}
