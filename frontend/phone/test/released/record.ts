// Drives the app until its queue holds every kind of capture, and keeps what it wrote: `npm run record-queue`.
import AsyncStorage from "@react-native-async-storage/async-storage";
import TextRecognition from "@react-native-ml-kit/text-recognition";
import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { router } from "expo-router";
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { expo } from "../../app.json";
import { entriesOf } from "../../queue/store";
import { backend, disk, network, press, renderApp, steps } from "../support/app";
import { RECEIPT_TEXT, recognised } from "../support/camera";
import { shoot } from "../support/capturing";

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 200 300]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`;

/** A released folder is never written over. */
function keep(path: string, content: string | Uint8Array) {
  const file = join(__dirname, expo.version, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content, { flag: "wx" });
}

test(`the queue of release ${expo.version} is recorded`, async () => {
  const company = await backend.addCompany();
  const userId = company.applicant.id;
  const queueReaches = (holds) => steps.eventually(() => holds(entriesOf(userId)));
  await steps.confirmedReceipt(company);
  const sent = await steps.capture(company.applicant);
  await renderApp(company.applicant);
  await screen.findByText("喫茶こもれび");
  await press("Capture");

  network.tooLargeForProxy = /^PUT/;
  await shoot();
  await queueReaches(([failed]) => failed?.refusal);

  network.tooLargeForProxy = null;
  backend.files.failNext(100);
  await shoot();
  await queueReaches(([, retrying]) => retrying?.attempts > 0);

  network.setOnline(false);
  TextRecognition.recognize.mockResolvedValueOnce(recognised(RECEIPT_TEXT));
  await shoot();
  await queueReaches(([, , waiting]) => waiting?.provisional);

  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: disk.drop("invoice.pdf", Buffer.from(BLANK_PDF)) }] });
  await press("Choose a PDF");
  await queueReaches((entries) => entries.length === 4);

  act(() => router.replace(`/capture?retake=${sent.id}`));
  await shoot();
  await queueReaches((entries) => entries.length === 5 && entries.every(({ read }) => read));

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const storage = Object.fromEntries(stored.filter(([key]) => !key.startsWith("phone.watch.")));
  const captures = entriesOf(userId).map(({ receiptId, capturedAt, provisional, fileName }) => ({
    receipt: { id: receiptId, capturedAt, provisional },
    file: `documents/queue/${userId}/${fileName}`,
  }));
  keep("storage.json", `${JSON.stringify(storage, null, 2)}\n`);
  keep("expected.json", `${JSON.stringify({ userId, captures }, null, 2)}\n`);
  for (const [uri, bytes] of disk.entries) {
    if (bytes && uri.startsWith(disk.roots.document)) keep(uri.replace(disk.roots.document, "documents/"), bytes);
  }
});
