import type { Me } from "@expense/domain/api/me";

import type { Database } from "../database/connection";
import { findProfile, updateActiveUser } from "./repository";

export async function getProfile(db: Database, userId: string): Promise<Me> {
  const { user, company } = await findProfile(db, userId);
  return { ...user, email: user.email ?? "", company };
}

export async function updateProfile(
  db: Database,
  userId: string,
  patch: Partial<Pick<Me, "displayName" | "language">>,
) {
  await updateActiveUser(db, userId, patch);
  return getProfile(db, userId);
}
