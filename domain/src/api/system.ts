import { z } from "zod";

import { endpoint } from "./endpoint";

export const systemApi = {
  health: endpoint({
    method: "GET",
    path: "/health",
    summary: "Whether the server can reach its database, and whether it is the trial",
    access: "public",
    reply: z.object({ status: z.literal("ok"), trial: z.boolean() }),
  }),
};
