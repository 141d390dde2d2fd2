import type { Me } from "@expense/domain/api/me";

import type { Database } from "../database/connection";
import type { UserRow } from "../database/schema/people";
import { findProfile, updateActiveUser } from "./repository";

export const userView = (user: UserRow) => ({ ...user, email: user.email ?? "" });

export async function getProfile(db: Database, userId: string): Promise<Me> {
  const { user, company } = await findProfile(db, userId);
  return { ...userView(user), company };
}

export async function updateProfile(
  db: Database,
  userId: string,
  patch: Partial<Pick<Me, "displayName" | "language" | "alertsByMail" | "alertsOnDevice">>,
) {
  await updateActiveUser(db, userId, patch);
  return getProfile(db, userId);
}
