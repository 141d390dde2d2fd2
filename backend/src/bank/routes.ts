import { bankApi } from "@expense/domain/api/bank";

import { route } from "../http/route";
import { setBankDetails, showBankDetails } from "./service";

export const bankRoutes = [
  route(bankApi.get, (context, { actor }) => showBankDetails(context, actor)),
  route(bankApi.set, async (context, { actor, body }) => {
    await setBankDetails(context, actor, body);
    return showBankDetails(context, actor);
  }),
  route(bankApi.remove, (context, { actor }) => setBankDetails(context, actor, null)),
];
