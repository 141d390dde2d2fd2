import { evidenceApi } from "@expense/domain/api/evidence";

import { changeAs } from "../audit/change";
import { route } from "../http/route";
import { findVerification } from "./repository";
import { startVerification, verificationView } from "./runs";

export const verifyRoutes = [
  route(evidenceApi.verify, async (context, { actor }) =>
    verificationView(await changeAs(context, actor, startVerification)),
  ),
  route(evidenceApi.verification, async ({ db }, { actor }) => {
    const run = await findVerification(db, actor);
    return run ? verificationView(run) : null;
  }),
];
