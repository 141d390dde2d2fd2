import type { Actor } from "../actor";
import type { Context } from "../context";
import { changeCompany } from "./change";

type Viewed = { id: string; companyId: string; restricted: boolean };

/** Logs each look at evidence that was kept after its owner's erasure. Call it outside a transaction, before replying. */
export async function recordViews(context: Context, viewer: Actor, entity: string, rows: Viewed[]) {
  const restricted = rows.filter((row) => row.restricted);
  for (const companyId of new Set(restricted.map((row) => row.companyId))) {
    await changeCompany(context, { companyId, actorId: viewer.id }, async ({ audit }) => {
      for (const { id } of restricted.filter((row) => row.companyId === companyId))
        audit({ entity, entityId: id, action: "viewed", ownerId: null, changes: null });
    });
  }
}
