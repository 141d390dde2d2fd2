import { paymentsApi } from "@expense/domain/api/payments";

import { changeAs } from "../audit/change";
import { route } from "../http/route";
import { totalOwed } from "./repository";
import { listOwed, listPaid, recordPayment, transferFile, undoPayment } from "./service";

export const paymentRoutes = [
  route(paymentsApi.owed, async (context, { actor, query }) => ({
    ...(await listOwed(context, actor, query)),
    ...(await totalOwed(context.db, actor)),
  })),
  route(paymentsApi.file, (context, { actor }) => transferFile(context, actor)),
  route(paymentsApi.record, (context, { actor, body }) =>
    changeAs(context, actor, (change) => recordPayment(change, body)),
  ),
  route(paymentsApi.paid, (context, { actor, query }) => listPaid(context, actor, query)),
  route(paymentsApi.undo, (context, { actor, params }) =>
    changeAs(context, actor, (change) => undoPayment(change, params.id)),
  ),
];
