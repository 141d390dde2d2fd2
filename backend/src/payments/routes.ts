import { paymentsApi } from "@expense/domain/api/payments";

import { changeAs } from "../audit/change";
import { route } from "../http/route";
import { totalOwed } from "./repository";
import { listOwed, recordPayment, transferFile } from "./service";

export const paymentRoutes = [
  route(paymentsApi.owed, async (context, { actor, query }) => ({
    ...(await listOwed(context, actor, query)),
    ...(await totalOwed(context.db, actor)),
  })),
  route(paymentsApi.file, (context, { actor }) => transferFile(context, actor)),
  route(paymentsApi.record, (context, { actor, body }) =>
    changeAs(context, actor, (change) => recordPayment(change, body)),
  ),
];
