import { reloadData } from "@expense/common/api/query-client";
import { signIn, signOut } from "@expense/common/session/session";
import { useSession } from "@expense/common/session/store";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { Linking, Platform } from "react-native";

import { backend, network, press, renderApp, steps } from "./support/app";
import { system, tasks } from "./support/notifications";

const UNASKED = { granted: false, canAskAgain: true };
const hasLooked = () => waitFor(async () => expect(await AsyncStorage.getItem("phone.alerts")).not.toBeNull());
const nextPoll = () => act(() => reloadData());
const runInBackground = () => tasks.defined.get([...tasks.registered][0])();
const shown = () => system.shown.map(({ content }) => content.body);
const waitingClaim = async (company) => steps.submittedClaim(company, [await steps.addItem(company)]);

test("a decision asks for permission, raises an alert with no name or amount, and a tap opens the claim", async () => {
  const company = await backend.addCompany();
  const claim = await waitingClaim(company);
  system.permission = UNASKED;
  const app = await renderApp(company.applicant, "/settings");
  await hasLooked();
  expect(system.permission).toBe(UNASKED);

  await steps.approve(company.approver, claim);
  await nextPoll();
  await waitFor(() => expect(system.shown).toHaveLength(1));
  const [alert] = system.shown;
  expect(alert.content).toEqual({
    title: "Expense Settlement",
    body: "Your claim was approved",
    data: { userId: company.applicant.id, screen: `/claims/${claim.id}` },
  });
  expect(system.channels).toEqual(Platform.OS === "android" ? [alert.trigger.channelId] : []);

  act(() => system.tap(alert));
  await waitFor(() => expect(app.getPathname()).toBe(`/claims/${claim.id}`));
  await steps.eventually(async () => (await company.applicant.get("/home")).unreadNotifications === 0);
});

test("with the app closed, the background task raises a mismatch once, and old news never", async () => {
  const company = await backend.addCompany();
  const claim = await steps.approvedClaim(company);
  await renderApp(company.applicant, "/settings");
  await hasLooked();
  cleanup();

  await steps.mismatch(company, claim.items[0].receipt.id, "金額が異なります");
  network.setOnline(false);
  expect(await runInBackground()).toBe(BackgroundTaskResult.Failed);
  network.setOnline(true);
  await Promise.all([runInBackground(), runInBackground()]);
  expect(shown()).toEqual(["A paper original does not match its receipt"]);
  expect(system.shown[0].content.data.screen).toBe(`/receipts/${claim.items[0].receipt.id}`);
  expect(system.channels).toEqual(Platform.OS === "android" ? [system.shown[0].trigger.channelId] : []);
});

test("signing out clears the alerts, and a colleague's tap on one opens nothing", async () => {
  const company = await backend.addCompany();
  const app = await renderApp(company.approver, "/settings");
  await hasLooked();
  await waitingClaim(company);
  await runInBackground();
  const [alert] = system.shown;
  await signOut();
  await waitFor(() => expect([system.shown, [...tasks.registered]]).toEqual([[], []]));
  expect(await AsyncStorage.getItem("phone.alerts")).toBeNull();

  await signIn({ email: company.colleague.email, code: "000000" });
  await hasLooked();
  const path = app.getPathname();
  act(() => system.tap(alert));
  expect(app.getPathname()).toBe(path);
});

test("a tap that starts the app opens the item", async () => {
  const company = await backend.addCompany();
  const screenPath = `/approvals/${(await waitingClaim(company)).id}`;
  const [{ id }] = (await company.approver.get("/notifications")).items;
  system.tap({ identifier: id, content: { data: { userId: company.approver.id, screen: screenPath } } });
  const app = await renderApp(company.approver);
  await screen.findByRole("button", { name: "Approve" });
  expect(app.getPathname()).toBe(screenPath);
});

test("Settings leads to the system's permission, and turns alerts off", async () => {
  const company = await backend.addCompany();
  system.permission = { granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, "openSettings").mockImplementation(async () => {
    system.permission = { granted: true };
  });
  await renderApp(company.approver, "/settings");
  await press("Notification settings");
  await press("Allow alerts");
  await waitFor(() => expect(screen.queryByText("Allow alerts")).toBeNull());
  expect(openSettings).toHaveBeenCalledTimes(1);

  const check = tasks.defined.get([...tasks.registered][0]);
  fireEvent(screen.getByLabelText("Alerts on my phone"), "valueChange", false);
  await waitFor(() => expect(useSession.getState().user.alertsOnDevice).toBe(false));
  await waitingClaim(company);
  await check();
  expect([system.shown, [...tasks.registered]]).toEqual([[], []]);
  expect(await company.approver.get("/me")).toMatchObject({ alertsOnDevice: false, alertsByMail: true });
});

test("a build without the passkey module offers no passkey, and says why", async () => {
  const { applicant } = await backend.addCompany();
  await renderApp(applicant, "/settings/passkeys");
  await screen.findByText(/cannot make passkeys/);
  expect(screen.queryByRole("button", { name: "Add a passkey" })).toBeNull();
});
