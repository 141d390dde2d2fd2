import AsyncStorage from "@react-native-async-storage/async-storage";
import { signOut } from "@expense/common/session/session";
import { act, screen, waitFor } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { shareAsync } from "expo-sharing";

import { enqueue } from "../queue/enqueue";
import { updateEntry } from "../queue/store";
import { backend, disk, network, press, renderApp, steps } from "./support/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Everything that the phone holds, as text: its files' names, its storage and its keychain. */
const onDevice = async () =>
  JSON.stringify([
    [...disk.entries.keys()],
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    [...keychain],
  ]);

/** A photo that the server refused, which waits for its owner. */
async function queuePhoto({ id }) {
  const entry = await enqueue(id, { uri: disk.drop("shot.jpg", Buffer.from("photo")) });
  await updateEntry(id, entry, { refusal: { code: "file_damaged", message: "" } });
}

const photoOf = ({ id }) => new RegExp(`queue/${id}/[^"]+\\.jpg`);

function reconnect() {
  act(() => network.setOnline(false));
  act(() => network.setOnline(true));
}

test("a person downloads their data and asks; once it is done, the phone holds nothing of theirs", async () => {
  const company = await backend.addCompany();
  const { applicant } = company;
  await queuePhoto(applicant);
  await renderApp(applicant, "/privacy");
  await screen.findByText(/1 photo on this phone not yet uploaded/);
  await press("Download my data");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const zip = disk.entries.get(shareAsync.mock.lastCall[0]).toString("latin1");
  expect([zip.slice(0, 2), zip.slice(-22, -18)]).toEqual(["PK", "PK\x05\x06"]);
  disk.entries.set(`${disk.roots.cache}DocumentPicker/`, null);
  disk.drop("DocumentPicker/my-statement.csv", Buffer.from("lines"));
  await press("Request deletion");
  await press("Send request");
  await screen.findByText(/Your request was sent/);

  await steps.complete(company, (await applicant.get("/me/deletion")).request);
  reconnect();
  await screen.findByText("This account's data has been erased.");
  await waitFor(async () =>
    expect(await onDevice()).not.toMatch(
      new RegExp(`${applicant.id}|${applicant.email}|佐藤|my-data|my-statement|eyJ`),
    ),
  );
});

test("a signed-out phone wipes an erased person's queue, and keeps a colleague's", async () => {
  const company = await backend.addCompany();
  const { applicant, colleague } = company;
  for (const person of [applicant, colleague]) await queuePhoto(person);
  await renderApp(applicant, "/settings");
  await screen.findByText("佐藤 花子");
  await act(signOut);
  expect(await onDevice()).toMatch(photoOf(applicant));

  await steps.erase(company);
  reconnect();
  await waitFor(async () => expect(await onDevice()).not.toContain(applicant.id));
  expect(await onDevice()).toMatch(photoOf(colleague));
});
