import type { PageQuery } from "@expense/domain/api/endpoint";
import { DECIDERS } from "@expense/domain/roles";
import { and, eq, inArray, isNotNull, isNull, sql, type SQLWrapper } from "drizzle-orm";

import { auditedTable } from "../audit/audited-table";
import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow, onlyRow } from "../database/rows";
import { PERSON, companies, users, type UserRow } from "../database/schema/people";
import { within, type Scope } from "../database/scope";

export const userRows = auditedTable("user", users, { ownerOf: ({ id }) => id, unrecorded: ["authSubject"] });

/** For an id that came from a token or a row, never from a request. */
export const findUser = (db: Database, id: string) => firstRow(db.select().from(users).where(eq(users.id, id)));

export const findColleague = (db: Database, scope: Scope, id: string) =>
  firstRow(
    db
      .select()
      .from(users)
      .where(within(scope, users, eq(users.id, id))),
  );

export const listApprovedBy = (db: Database, scope: Scope, approverId: string) =>
  db
    .select()
    .from(users)
    .where(within(scope, users, eq(users.approverId, approverId)));

// Names are typed with or without a space, and in either width.
const comparable = (text: SQLWrapper | string) => sql`replace(lower(normalize(${text}, nfkc)), ' ', '')`;
const mentions = (search: string) =>
  sql`strpos(${comparable(sql`${users.displayName} || ${users.email}`)}, ${comparable(search)}) > 0`;

export const listUsers = (db: Database, scope: Scope, query: PageQuery & { search?: string }) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .select()
        .from(users)
        .where(within(scope, users, isNotNull(users.email), query.search ? mentions(query.search) : undefined, after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [users.email], direction: "asc", keysOf: ({ email }) => [email] },
  );

export const findUserByEmail = (db: Database, email: string) =>
  firstRow(db.select().from(users).where(eq(users.email, email)));

export const findProfile = (db: Database, id: string) =>
  onlyRow(
    db
      .select({ user: users, company: { name: companies.name, mailbox: companies.mailbox } })
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(eq(users.id, id)),
  );

export const listPeople = (db: Database, scope: Scope, ids: string[]) =>
  db
    .select(PERSON)
    .from(users)
    .where(within(scope, users, inArray(users.id, ids)));

/** Active approvers and admins, longest-serving first. */
export const listDeciders = (db: Database, scope: Scope) =>
  db
    .select({ id: users.id, role: users.role, displayName: users.displayName })
    .from(users)
    .where(within(scope, users, inArray(users.role, DECIDERS), eq(users.active, true)))
    .orderBy(users.createdAt, users.id);

export const listAdmins = async (db: Database, scope: Scope) =>
  (await listDeciders(db, scope)).filter(({ role }) => role === "admin");

export const insertUser = (db: Database, user: typeof users.$inferInsert) =>
  onlyRow(db.insert(users).values(user).returning());

export const updateUser = (db: Database, id: string, patch: Partial<UserRow>) =>
  db.update(users).set(patch).where(eq(users.id, id));

export const updateActiveUser = (db: Database, id: string, patch: Partial<UserRow>) =>
  db
    .update(users)
    .set({ id, ...patch })
    .where(and(eq(users.id, id), eq(users.active, true)));

/** Kept evidence still changes, but its erased owner gets no new inbox. */
export const listAddressees = (db: Database, scope: Scope, ids: string[]) =>
  db
    .select()
    .from(users)
    .where(within(scope, users, inArray(users.id, ids), isNull(users.erasedAt)));

export const listOperators = (db: Database) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.role, "operator"), isNull(users.erasedAt)))
    .orderBy(users.email);

export const updateOperator = (db: Database, email: string, patch: Partial<UserRow>) =>
  firstRow(
    db
      .update(users)
      .set(patch)
      .where(and(eq(users.email, email), eq(users.role, "operator")))
      .returning(),
  );
