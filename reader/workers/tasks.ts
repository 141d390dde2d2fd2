import type { Proposal } from "@expense/domain/reading";

import type { DocumentFacts } from "../documents/inspect-document";

export type AcceptedFile = DocumentFacts & {
  /** The file to store: the upload without its location. */
  bytes: Buffer;
  thumbnail: Buffer;
};

/** The work that runs in child processes. A file that cannot be used rejects with a `Refusal`. */
export type ReceiptTasks = {
  accept(bytes: Uint8Array): Promise<AcceptedFile>;
  /** An upright JPEG of one page, counted from 1. */
  preview(bytes: Uint8Array, page: number): Promise<Buffer>;
  read(bytes: Uint8Array): Promise<Proposal>;
};

export type TaskName = keyof ReceiptTasks;
export type TaskCall<Name extends TaskName> = { name: Name; args: Parameters<ReceiptTasks[Name]> };
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<ReceiptTasks[Name]>>;
