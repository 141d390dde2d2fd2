import { evidenceApi } from "@expense/domain/api/evidence";

import { route } from "../http/route";
import { downloadEvidence } from "./download";
import { searchEvidence } from "./repository";
import { showEvidence } from "./view";

export const evidenceRoutes = [
  route(evidenceApi.search, async (context, { actor, query }) =>
    showEvidence(context, actor, await searchEvidence(context.db, actor, query)),
  ),
  route(evidenceApi.download, (context, { actor, query }) => downloadEvidence(context, actor, query)),
];
