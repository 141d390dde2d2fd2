import { queryClient } from "@expense/common/api/query-client";
import { signIn, signOut } from "@expense/common/session/session";
import { cleanup, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";
import { ExpoRoot } from "expo-router";
import { store } from "expo-router/build/global-state/router-store";
import { createElement } from "react";

export { disk } from "./file-system";
export { network } from "./network";

/** The backend of this test file, and the steps of `backend/test`. */
export const { backend, steps } = outside;

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
// Compiling the app for the first time takes longer than a test may.
const routes = getMockContext("./app");
routes.keys().forEach(routes);

configure({ asyncUtilTimeout: 30_000 });
// The cache's day-long timers would keep Jest from ending.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

/** Opens the whole app at `path`. With no person it starts from what the phone has saved. */
export async function renderApp(person: { email: string } | null, path = "/") {
  if (person) await signIn({ email: person.email, code: "000000" });
  // Not `renderRouter`: it fakes the timers, and clearing a fake immediate later stops Node's real ones, and so React.
  const app = render(createElement(ExpoRoot, { context: routes, location: path }));
  // Replies from a real backend arrive when they arrive, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return { ...app, getPathname: () => store.getRouteInfo().pathname };
}

export const press = async (name: string | RegExp, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const fill = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

afterEach(async () => {
  cleanup();
  await signOut();
});
