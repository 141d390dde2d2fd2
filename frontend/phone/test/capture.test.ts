import { call } from "@expense/common/api/call";
import { meApi } from "@expense/domain/api/me";
import { queryClient } from "@expense/common/api/query-client";
import { restoreSession, signIn, signOut } from "@expense/common/session/session";
import { useSession } from "@expense/common/session/store";
import { uploadRetryDelayMs } from "@expense/domain/upload-retry";
import AsyncStorage from "@react-native-async-storage/async-storage";
import TextRecognition from "@react-native-ml-kit/text-recognition";
import { act, cleanup, fireEvent, screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { router } from "expo-router";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";

import configure from "../app.config";
import { enqueue } from "../queue/enqueue";
import { entriesOf, useQueues } from "../queue/store";
import { backend, disk, network, press, renderApp, steps } from "./support/app";
import { RECEIPT_TEXT, recognised } from "./support/camera";
import { photoInCache, shoot } from "./support/capturing";

/** Forgets all that was only in memory, and starts again from the disk. */
async function killAndReopen(whileClosed = () => {}) {
  cleanup();
  useQueues.setState({}, true);
  queryClient.clear();
  whileClosed();
  await restoreSession();
  await renderApp(null);
}

const receiptsOf = async (person) => (await person.get("/receipts")).items;
const uploaded = (person, count = 1) =>
  steps.eventually(async () => {
    const receipts = await receiptsOf(person);
    return entriesOf(person.id).length === 0 && receipts.filter(({ image }) => image).length === count && receipts;
  });
const storedBytes = async (person, { id }) => (await person.send("GET", `/receipts/${id}/image`)).bytes;

test("acceptance check 1: Home shows zero counts and the first-receipt prompt", async () => {
  await renderApp((await backend.addCompany()).applicant);
  await screen.findByText("Capture your first receipt");
  expect(await screen.findAllByRole("button", { name: /: 0$/ })).toHaveLength(4);
});

test("acceptance check 2 and known faults 1, 4 and 5: an offline photo outlives the app, its cache and its folder's path", async () => {
  const { applicant } = await backend.addCompany();
  await renderApp(applicant);
  await screen.findByText("Capture your first receipt");
  network.setOnline(false);
  await press("Capture");
  const { bytes } = await shoot();
  await screen.findByText("Post the paper in: 2階 総務部のポスト");
  // As a tapped alert does. The camera must not run on behind the screen that it opens.
  act(() => router.push("/notifications"));
  expect(screen.queryByLabelText("Take a photo", { includeHiddenElements: true })).toBeNull();

  await killAndReopen(() => {
    const moved = "file:///another-container/documents/";
    const kept = [...disk.entries].filter(([uri]) => uri.startsWith(disk.roots.document));
    disk.entries = new Map([
      [disk.roots.cache, null],
      ...kept.map(([uri, content]) => [uri.replace(disk.roots.document, moved), content]),
    ]);
    disk.roots.document = moved;
  });
  await screen.findByText("Waiting to upload");
  network.setOnline(true);
  await screen.findByText("Digitizing");
  const [receipt] = await uploaded(applicant);
  expect((await storedBytes(applicant, receipt)).equals(bytes)).toBe(true);
  expect([...disk.entries.keys()].filter((uri) => /queue.+jpg/.test(uri))).toEqual([]);
});

test("acceptance check 3: a confirmed receipt shows its locked values, also offline", async () => {
  const company = await backend.addCompany();
  await steps.confirmedReceipt(company);
  await renderApp(company.applicant, "/receipts");
  await press(/喫茶こもれび/);
  for (const text of ["Digitized", "Tax 10%", "Confirmed by an operator, and locked."]) await screen.findByText(text);
  expect(screen.queryByLabelText("Amount")).toBeNull();

  network.setOnline(false);
  await steps.eventually(async () =>
    (await AsyncStorage.getItem(`phone.cache.${company.applicant.id}`))?.includes("/receipts/:id"),
  );
  await screen.findByText(/You are offline/);
  await screen.findByText("Confirmed by an operator, and locked.");
});

test("acceptance check 12: a denied camera gives an explainer and the gallery", async () => {
  const { applicant } = await backend.addCompany();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [await photoInCache(), await photoInCache()] });
  await renderApp(applicant);
  await press("Capture");
  await screen.findByText("The camera is turned off for this app");
  await press("Choose from gallery");
  expect(await uploaded(applicant, 2)).toHaveLength(2);
});

test("ML Kit's text becomes the provisional that the backend receives, and the shutter does not wait for it", async () => {
  const { applicant } = await backend.addCompany();
  let finishReading;
  TextRecognition.recognize.mockReturnValueOnce(new Promise((resolve) => (finishReading = resolve)));
  await renderApp(applicant, "/capture");
  await shoot();
  await screen.findByRole("button", { name: "Done (1)" });
  finishReading(recognised(RECEIPT_TEXT));
  expect((await uploaded(applicant))[0].provisional).toEqual({ date: "2025-03-10", amountYen: 246 });
  expect(TextRecognition.recognize).toHaveBeenLastCalledWith(expect.stringContaining("documents/queue"), "Japanese");
});

test("Done straight after the shutter waits for the photo", async () => {
  const { applicant } = await backend.addCompany();
  const app = await renderApp(applicant);
  await press("Capture");
  let develop;
  await shoot(new Promise((resolve) => (develop = resolve)));
  await press("Done");
  await steps.eventually(() => queryClient.isFetching() === 0);
  expect(app.getPathname()).toBe("/capture");
  develop();
  await screen.findByText(/1 receipt saved/);
  await uploaded(applicant);
  expect(app.getPathname()).toBe("/");
});

test("a photo whose reading ended the app is not read again, and still goes up", async () => {
  const { applicant } = await backend.addCompany();
  TextRecognition.recognize.mockReturnValue(new Promise(() => {}));
  await enqueue(applicant.id, await photoInCache());
  await renderApp(applicant);
  await steps.eventually(() => TextRecognition.recognize.mock.calls.length > 0);
  await killAndReopen();
  await uploaded(applicant);
  expect(TextRecognition.recognize).toHaveBeenCalledTimes(1);
});

const RELEASED = join(__dirname, "released");
const releases = readdirSync(RELEASED).filter((name) => /^\d/.test(name));

test.each(releases)("every capture that release %s left on a phone arrives whole", async (release) => {
  const { applicant } = await backend.addCompany();
  const read = (path: string) => readFileSync(join(RELEASED, release, path));
  const { userId, captures } = JSON.parse(read("expected.json").toString());
  backend.setClock(captures.at(-1).receipt.capturedAt);
  // The person who recorded it is not on this backend, so this one takes their place.
  const inherited = (text: string) => text.replaceAll(userId, applicant.id);
  await AsyncStorage.multiSet(Object.entries(JSON.parse(inherited(read("storage.json").toString()))));
  for (const { file } of captures) disk.install(`file:///${inherited(file)}`, read(file));

  await signIn({ email: applicant.email, code: "000000" });
  network.setOnline(false);
  await renderApp(null);
  await screen.findByText(`${captures.length} photos on this phone`);
  network.setOnline(true);
  await steps.eventually(() => entriesOf(applicant.id).every(({ refusal }) => refusal));
  await screen.findByText("Upload failed");
  await press("Try again");
  await uploaded(applicant, captures.length);
  for (const { receipt, file } of captures) {
    expect(await applicant.get(`/receipts/${receipt.id}`)).toMatchObject({ ...receipt, status: "digitizing" });
    expect((await storedBytes(applicant, receipt)).equals(read(file))).toBe(true);
  }
});

test("photos outlive a damaged or missing record, and a newer release's record is left alone", async () => {
  const { applicant } = await backend.addCompany();
  const key = `phone.queue.${applicant.id}`;
  const entries = [await enqueue(applicant.id, await photoInCache())];
  for (const damaged of ['{"format":1,"entr', '{"format":1,"entries":[{"fileName":7}]}', null]) {
    await (damaged ? AsyncStorage.setItem(key, damaged) : AsyncStorage.removeItem(key));
    entries.push(await enqueue(applicant.id, await photoInCache()));
    expect(JSON.parse(await AsyncStorage.getItem(key))).toEqual({ format: 1, entries });
  }
  await AsyncStorage.setItem(key, '{"format":2}');
  await expect(enqueue(applicant.id, await photoInCache())).rejects.toMatchObject({ code: "queue_too_new" });
  expect(await AsyncStorage.getItem(key)).toBe('{"format":2}');
});

test("known fault 2: a colleague neither sees nor sends another person's queue", async () => {
  const { applicant, colleague } = await backend.addCompany();
  await enqueue(applicant.id, await photoInCache());
  await renderApp(colleague);
  await screen.findByText("Capture your first receipt");
  expect([
    screen.queryByText("Waiting to upload"),
    network.sent.filter((request) => request === "POST /receipts"),
  ]).toEqual([null, []]);
  cleanup();
  const lateReply = call(meApi.get).catch((error) => error);
  await signOut();
  expect(await lateReply).toMatchObject({ code: "session_ended" });
  await renderApp(applicant);
  await uploaded(applicant);
  expect(await receiptsOf(colleague)).toEqual([]);
});

test("known fault 3: a lost reply gives one receipt, and a refused file blocks no other", async () => {
  const { applicant } = await backend.addCompany();
  await enqueue(applicant.id, { uri: disk.drop("empty.jpg", new Uint8Array()) });
  await enqueue(applicant.id, await photoInCache());
  backend.files.failNext(1);
  await renderApp(applicant);
  await screen.findByText("The file is empty.");
  network.loseReplyTo = /^PUT/;
  await steps.eventually(() => entriesOf(applicant.id).length === 1);
  expect(network.loseReplyTo).toBeNull();
  expect(await receiptsOf(applicant)).toMatchObject([{ status: "digitizing" }]);
});

test("discarding a photo that never got through leaves no empty receipt", async () => {
  const { applicant } = await backend.addCompany();
  await enqueue(applicant.id, await photoInCache());
  backend.files.failNext(100);
  await renderApp(applicant);
  await screen.findByText("Upload now");
  await press("Discard");
  fireEvent.press(await screen.findByText("Discard"));
  await steps.eventually(async () => (await receiptsOf(applicant)).length === 0);
  backend.files.failNext(0);
});

test("retries double up to an hour, and the 101st photo is refused", async () => {
  expect([1, 2, 3, 12, 2000].map(uploadRetryDelayMs)).toEqual([2000, 4000, 8000, 3_600_000, 3_600_000]);
  const add = () => enqueue("somebody", { uri: disk.drop("photo.jpg", new Uint8Array(1)) });
  for (let count = 0; count < 100; count++) await add();
  await expect(add()).rejects.toMatchObject({ code: "queue_full" });
});

(Platform.OS === "android" ? test : test.skip)(
  "known fault 6: a photo taken while Android ended the app is recovered, or its loss told",
  async () => {
    const { applicant } = await backend.addCompany();
    const interrupted = () =>
      AsyncStorage.setItem(`phone.picking.${applicant.id}`, JSON.stringify({ source: "systemCamera" }));
    await interrupted();
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [await photoInCache()] });
    await renderApp(applicant);
    await uploaded(applicant);

    await interrupted();
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(null);
    await killAndReopen();
    await screen.findByText(/that photo was not saved/);
  },
);

test("known fault 7: a queue that cannot be read is not saved back as empty, and the cache stays small", async () => {
  const { applicant } = await backend.addCompany();
  const first = await enqueue(applicant.id, await photoInCache());
  const second = await photoInCache();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("Row too big"));
  await expect(enqueue(applicant.id, second)).rejects.toThrow("Row too big");
  expect(JSON.parse(await AsyncStorage.getItem(`phone.queue.${applicant.id}`)).entries).toEqual([first]);

  await renderApp(applicant);
  await uploaded(applicant);
  for (let id = 0; id < 30; id++) queryClient.setQueryData(["api", "/claims/:id", "one", { id }], "領".repeat(100_000));
  const saved = await steps.eventually(
    async () => (await AsyncStorage.getItem(`phone.cache.${applicant.id}`))?.match(/.*領領.*/)?.[0],
  );
  expect(Buffer.byteLength(saved)).toBeLessThan(2_000_000);
});

test("known fault 8: calls that meet an expired token share one refresh, and a lost reply signs nobody out", async () => {
  const { applicant } = await backend.addCompany();
  await renderApp(applicant);
  await screen.findByText("Capture your first receipt");
  await steps.eventually(() => queryClient.isFetching() === 0);
  backend.setClock(new Date(Date.now() + 20 * 60_000));
  network.loseReplyTo = /refresh/;
  const refreshes = () => network.sent.filter((request) => request === "POST /auth/refresh").length;
  const fiveCalls = () => Promise.allSettled(Array.from({ length: 5 }, () => call(meApi.get)));

  await fiveCalls();
  expect([refreshes() <= 2, useSession.getState().user.id]).toEqual([true, applicant.id]);
  expect((await fiveCalls()).map(({ status }) => status)).toEqual(Array(5).fill("fulfilled"));
  expect(refreshes()).toBe(2);
});

test("a release build refuses a plain HTTP server", () => {
  jest.replaceProperty(process, "env", { NODE_ENV: "production", EXPO_PUBLIC_API_URL: "http://expenses.example.com" });
  expect(() => configure({ config: {} })).toThrow("https");
  jest.restoreAllMocks();
});
