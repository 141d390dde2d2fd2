import { found, Refusal } from "@expense/domain/errors";

import type { Actor } from "../actor";
import type { Context } from "../context";
import { readWhole } from "../files/whole-files";
import type { FileReply } from "../http/route";
import { viewReceipt } from "./access";
import { removeUnusedFiles } from "./discard";
import { imageFileName, previewKey, thumbnailKey } from "./file-keys";
import { listImages } from "./repository";

type Which = { id: string; version?: number };

async function visibleImage(context: Context, actor: Actor, { id, version }: Which) {
  const { receipt, image } = await viewReceipt(context, actor, id);
  const isNewest = version === undefined || version === image?.version;
  return {
    receipt,
    image: found(
      isNewest ? image : (await listImages(context.db, actor, id)).find((older) => older.version === version),
    ),
  };
}

async function storedBytes({ files, log }: Context, key: string) {
  const bytes = await readWhole(files, key);
  if (bytes) return bytes;
  log.error({ key }, "a stored file is missing");
  throw new Refusal("storage_unavailable");
}

export async function originalFile(context: Context, actor: Actor, which: Which): Promise<FileReply> {
  const { image } = await visibleImage(context, actor, which);
  const fileName = imageFileName(image);
  return { content: await storedBytes(context, image.key), mediaType: image.mediaType, fileName };
}

export async function thumbnailFile(context: Context, actor: Actor, which: Which): Promise<FileReply> {
  const { image } = await visibleImage(context, actor, which);
  return { content: await storedBytes(context, thumbnailKey(image.key)), mediaType: "image/jpeg" };
}

/** Drawn when first asked for, and kept. */
export async function previewFile(context: Context, actor: Actor, which: Which, page: number): Promise<FileReply> {
  const { receipt, image } = await visibleImage(context, actor, which);
  if (page > image.pageCount) throw new Refusal("not_found");
  const key = previewKey(image.key, page);
  const kept = await readWhole(context.files, key);
  if (kept) return { content: kept, mediaType: "image/jpeg" };

  const content = await context.workers.preview(await storedBytes(context, image.key), page);
  await context.files.put(key, content);
  // The receipt may have been discarded or erased while the page was being drawn.
  await removeUnusedFiles(context, receipt, key);
  return { content, mediaType: "image/jpeg" };
}
