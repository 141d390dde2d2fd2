import { cardConsentsApi, cardLinesApi, cardSourcesApi } from "@expense/domain/api/cards";
import { MAX_STATEMENT_BYTES } from "@expense/domain/cards/statement";

import { changeAs } from "../audit/change";
import { wholePage } from "../database/paging";
import { route, type Call } from "../http/route";
import { finishConsent, returnUrlFor, startConsent } from "./consent/linking";
import { syncOnDemand } from "./consent/sync";
import { importStatement, previewStatement } from "./import";
import { listUnmatchedLines } from "./line-repository";
import { dismissLines, linkReceipt, makeItems, showLine } from "./lines";
import { listSources } from "./source-repository";
import { addSource, catalogueFor, removeSource, sourceView, unlinkSource } from "./sources";

const statementIn = (upload: Call<typeof cardSourcesApi.importStatement>["upload"]) => () =>
  upload(MAX_STATEMENT_BYTES, "statement_too_large");

export const cardRoutes = [
  route(cardSourcesApi.catalogue, async ({ settings }) => catalogueFor(settings)),
  route(cardSourcesApi.list, async ({ db }, { actor }) =>
    wholePage((await listSources(db, actor)).filter(({ removed }) => !removed).map(sourceView)),
  ),
  route(cardSourcesApi.create, (context, { actor, body, language }) =>
    changeAs(context, actor, (change) => addSource(change, actor, { ...body, method: "file" }, language)).then(
      sourceView,
    ),
  ),
  route(cardSourcesApi.previewStatement, (context, { actor, params, upload }) =>
    previewStatement(context, actor, params.id, statementIn(upload)),
  ),
  route(cardSourcesApi.importStatement, (context, { actor, params, upload }) =>
    importStatement(context, actor, params.id, statementIn(upload)),
  ),
  route(cardSourcesApi.sync, (context, { actor, params }) => syncOnDemand(context, actor, params.id).then(sourceView)),
  route(cardSourcesApi.unlink, (context, { actor, params }) =>
    changeAs(context, actor, (change) => unlinkSource(change, actor, params.id)).then(sourceView),
  ),
  route(cardSourcesApi.remove, (context, { actor, params }) =>
    changeAs(context, actor, (change) => removeSource(change, actor, params.id)),
  ),

  route(cardConsentsApi.start, (context, { actor, body }) => startConsent(context, actor, body)),
  route(cardConsentsApi.callback, async (_context, { query, reply }) => {
    await reply.redirect(returnUrlFor(query));
  }),
  route(cardConsentsApi.finish, (context, { actor, body, language }) =>
    finishConsent(context, actor, body, language).then(sourceView),
  ),

  route(cardLinesApi.list, ({ db }, { actor, query }) =>
    listUnmatchedLines(db, actor, query.show === "dismissed", query),
  ),
  route(cardLinesApi.get, ({ db }, { actor, params }) => showLine(db, actor, params.id)),
  route(cardLinesApi.makeItems, (context, { actor, body }) =>
    changeAs(context, actor, (change) => makeItems(change, actor, body)),
  ),
  route(cardLinesApi.linkReceipt, (context, { actor, params, body }) =>
    changeAs(context, actor, (change) => linkReceipt(change, actor, params.id, body.receiptId)),
  ),
  route(cardLinesApi.dismiss, (context, { actor, body }) =>
    changeAs(context, actor, (change) => dismissLines(change, actor, body.lineIds, body.dismissed)),
  ),
];
