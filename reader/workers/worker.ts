// The entry of a child process. See pool.ts for its parent's side.
import { inspectDocument } from "../documents/inspect-document";
import { drawPreview, drawThumbnail } from "../documents/pictures";
import { removeLocation } from "../documents/remove-location";
import { dieWithParent, lowerOwnPriority } from "./child-process";
import type { ReceiptTasks, TaskCall, TaskName } from "./tasks";

if (process.argv.includes("--low-priority")) lowerOwnPriority();
dieWithParent();
// The HEIC decoder logs its failures, and standard output belongs to the parent.
console.log = console.error;

const tasks: ReceiptTasks = {
  async accept(upload) {
    const facts = await inspectDocument(upload);
    const bytes = await removeLocation(upload);
    return { ...facts, bytes, thumbnail: await drawThumbnail(bytes) };
  },
  preview: drawPreview,
  read: async (bytes) => (await import("../ocr/read-receipt")).readReceipt(bytes),
};

export default function runTask({ name, args }: TaskCall<TaskName>): unknown {
  return Reflect.apply(tasks[name], tasks, args);
}
