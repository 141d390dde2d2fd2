import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { backend, disk, network, press, renderApp, steps } from "./support/app";

test("a picked statement's bytes reach the server, and its lines are found from Home and sorted together", async () => {
  const { applicant } = await backend.addCompany();
  const source = await steps.addSource(applicant);
  const uri = disk.drop(
    "statement.csv",
    Buffer.from(steps.plainStatement("2025/03/10,喫茶ミナモ,580", "2025/03/09,切手,110")),
  );
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "statement.csv", uri }] });

  await renderApp(applicant, `/sources/${source.id}/import`);
  await press("Choose a file");
  await press("Import 2 lines");
  await screen.findByRole("checkbox", { name: /喫茶ミナモ ¥580/ });
  expect(await steps.linesOf(applicant)).toMatchObject([
    { description: "喫茶ミナモ", amountYen: 580 },
    { amountYen: 110 },
  ]);

  act(() => router.dismissTo("/"));
  await press("Card lines to sort");
  await press("Select all");
  await press("Dismiss");
  await screen.findByText("No lines to sort");
  expect(await steps.linesOf(applicant, "dismissed")).toHaveLength(2);
});

test("consent goes out through the system browser and comes back by deep link", async () => {
  const { applicant } = await backend.addCompany();
  openAuthSessionAsync.mockImplementation(async (page, returnLink) => {
    const url = await steps.answerConsentPage(page);
    expect(url.startsWith(`${returnLink}?`)).toBe(true);
    // Android also delivers the link to the app, as it does any other.
    if (Platform.OS === "android") act(() => router.push(url.replace("expense-settlement:/", "")));
    return { type: "success", url };
  });

  await renderApp(applicant, "/sources");
  await press("Add a source");
  fireEvent.press(await screen.findByText("Rakuten Card"));
  fireEvent.press(await screen.findByText("Continue"));
  await screen.findByText(/Last synced/);
  expect(network.sent.filter((request) => request === "POST /card-consents/answers")).toHaveLength(1);
  expect((await steps.linesOf(applicant)).length).toBeGreaterThan(10);
});
