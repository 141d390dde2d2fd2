import { signOut } from "@expense/common/session/session";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Keyboard, Platform } from "react-native";

import { backend, fill, press, renderApp, steps } from "./support/app";

test("acceptance check 4: an item with no category blocks Submit and is highlighted", async () => {
  const company = await backend.addCompany();
  const { applicant, categories } = company;
  const uncategorised = await steps.addItem(company, { categoryId: null, purpose: "Taxi to the customer" });
  const claim = await steps.draftClaim(applicant, [await steps.addItem(company), uncategorised]);

  await renderApp(applicant, `/claims/${claim.id}`);
  await press("Submit");
  const blocked = within(await screen.findByTestId("blocked-item"));
  expect(blocked.getByText("Taxi to the customer")).toBeOnTheScreen();
  expect(blocked.getByText("Choose a category.")).toBeOnTheScreen();
  expect((await applicant.get(`/claims/${claim.id}`)).status).toBe("draft");

  await press("Category");
  await press(categories[1].name, "radio");
  await waitFor(() => expect(screen.queryByTestId("blocked-item")).toBeNull());
  await waitFor(() => expect(screen.getByRole("button", { name: "Submit" })).toBeEnabled());
  await press("Submit");
  await screen.findByText("Waiting for 鈴木 一郎");
});

test("acceptance check 5: a rejected claim shows its reason, is edited and resubmitted", async () => {
  const company = await backend.addCompany();
  const { applicant, approver } = company;
  const { id, version } = await steps.submittedClaim(company);
  await approver.post(`/claims/${id}/decisions`, { action: "reject", reason: "wrong period", version });

  await renderApp(applicant, "/claims?status=rejected");
  await screen.findAllByText("Rejected");
  await press(/3月の経費/);
  await screen.findAllByText("wrong period");
  await fill("Title", "March, corrected");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await press("From");
  expect(dismissKeyboard).toHaveBeenCalled();
  const pickDay = (picker, day) => act(() => void picker.onValueChange({}, new Date(2025, 1, day, 12)));
  if (Platform.OS === "android") pickDay(DateTimePickerAndroid.open.mock.lastCall[0], 20);
  else {
    // The first is a turn of the month wheel, which must leave the calendar open.
    for (const day of [1, 20]) pickDay(screen.UNSAFE_getByType("DateTimePicker").props, day);
    await press("Done");
  }
  await press("Resubmit");
  const aboveKeyboard = within(screen.UNSAFE_getAllByType("KeyboardStickyView").at(-1));
  await aboveKeyboard.findByText("Submitted to 鈴木 一郎");
  await screen.findByText("Submitted again");
  await screen.findByText("Waiting for 鈴木 一郎");
  expect(await applicant.get(`/claims/${id}`)).toMatchObject({
    status: "submitted",
    title: "March, corrected",
    periodFrom: "2025-02-20",
  });
});

test("acceptance check 6: after the first of two approvals the claim waits for the second approver", async () => {
  const company = await backend.addCompany();
  const { admin, applicant, approver, approver2 } = company;
  await admin.put("/company/route", { approverIds: [approver.id, approver2.id] });
  const { id } = await steps.submittedClaim(company);

  const first = await renderApp(approver, "/approvals");
  await press(/Step 1 of 2/);
  await screen.findByLabelText("Receipt image");
  fireEvent.press(await screen.findByRole("button", { name: "Approve", disabled: false }));
  await screen.findByText("Nothing is waiting for you");
  expect(await applicant.get(`/claims/${id}`)).toMatchObject({ status: "submitted", step: 2 });
  first.unmount();
  await signOut();

  await renderApp(approver2, "/approvals");
  await screen.findByText(/Step 2 of 2/);
});
