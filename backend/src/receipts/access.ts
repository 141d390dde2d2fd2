import type { Actor, Employee } from "../actor";
import { foundIf, maySee } from "../claims/visibility";
import type { Database } from "../database/connection";
import { findReceipt } from "./repository";

export const visibleReceipt = async (db: Database, actor: Actor, id: string) =>
  foundIf(
    await findReceipt(db, actor, id),
    ({ receipt, claim }) => actor.role === "operator" || maySee(actor, receipt.ownerId, claim),
  );

export const ownReceipt = async (db: Database, owner: Employee, id: string) =>
  foundIf(await findReceipt(db, owner, id), ({ receipt }) => receipt.ownerId === owner.id);
