import { receiptsApi } from "@expense/domain/api/receipts";
import { MAX_FILE_BYTES } from "@expense/domain/limits";

import type { Actor, Employee } from "../actor";
import { changeAs, type Change } from "../audit/change";
import type { Context } from "../context";
import { mapPage } from "../database/paging";
import { route } from "../http/route";
import { viewReceipt } from "./access";
import { discardReceipt } from "./discard";
import { editReceipt, markPosted, requestCorrection } from "./edit";
import { visibleHistory } from "./history";
import { originalFile, previewFile, thumbnailFile } from "./images";
import { listReceipts } from "./repository";
import { announceReceipt, storeImage } from "./upload";
import { receiptView } from "./view";

async function show(context: Context, actor: Actor, id: string) {
  const receipt = receiptView(await viewReceipt(context, actor, id));
  return actor.role === "operator" ? { ...receipt, item: null, suggestedCategoryId: null } : receipt;
}

async function changeAndShow(context: Context, actor: Employee, id: string, work: (change: Change) => Promise<void>) {
  await changeAs(context, actor, work);
  return show(context, actor, id);
}

const imageRoute = (move: "upload" | "retake") =>
  route(receiptsApi[move], async (context, { actor, params, upload }) => {
    await storeImage(context, actor, params.id, move, () => upload(MAX_FILE_BYTES, "file_too_large"));
    return show(context, actor, params.id);
  });

export const receiptRoutes = [
  route(receiptsApi.list, async ({ db }, { actor, query }) =>
    mapPage(await listReceipts(db, actor, query), receiptView),
  ),
  route(receiptsApi.create, (context, { actor, body }) =>
    changeAndShow(context, actor, body.id, (change) => announceReceipt(change, actor, body)),
  ),
  imageRoute("upload"),
  imageRoute("retake"),
  route(receiptsApi.get, (context, { actor, params }) => show(context, actor, params.id)),
  route(receiptsApi.update, (context, { actor, params, body }) =>
    changeAndShow(context, actor, params.id, (change) => editReceipt(change, actor, params.id, body)),
  ),
  route(receiptsApi.discard, (context, { actor, params }) =>
    changeAs(context, actor, (change) => discardReceipt(change, actor, params.id)),
  ),
  route(receiptsApi.requestCorrection, (context, { actor, params, body }) =>
    changeAndShow(context, actor, params.id, (change) => requestCorrection(change, actor, params.id, body)),
  ),
  route(receiptsApi.markPosted, (context, { actor, params }) =>
    changeAndShow(context, actor, params.id, (change) => markPosted(change, actor, params.id)),
  ),
  route(receiptsApi.history, (context, { actor, params }) => visibleHistory(context, actor, params.id)),
  route(receiptsApi.image, (context, { actor, params, query }) =>
    originalFile(context, actor, { ...params, ...query }),
  ),
  route(receiptsApi.thumbnail, (context, { actor, params, query }) =>
    thumbnailFile(context, actor, { ...params, ...query }),
  ),
  route(receiptsApi.preview, (context, { actor, params, query }) =>
    previewFile(context, actor, { ...params, ...query }, query.page),
  ),
];
