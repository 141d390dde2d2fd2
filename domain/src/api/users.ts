import { z } from "zod";

import { emailInput, idSchema, nameInput, textInput } from "../inputs";
import { MAX_NAME_LENGTH } from "../limits";
import { ADMINS, EMPLOYEES } from "../roles";
import { byId, endpoint, pageOf, pageQuery, personSchema } from "./endpoint";
import { userSchema } from "./me";

export const userInput = z.strictObject({
  displayName: nameInput,
  email: emailInput,
  role: z.enum(EMPLOYEES, "role_invalid"),
  /** Null leaves step 1 to the company's default approver. */
  approverId: idSchema.nullable().optional(),
});
export type UserInput = z.output<typeof userInput>;

export const userPatch = userInput
  .extend({
    active: z.boolean(),
    /** Who takes over when the person stops approving. With nobody named, the default approver and then an admin do. */
    successorId: idSchema.nullable(),
  })
  .partial();
export type UserPatch = z.output<typeof userPatch>;

/** What somebody else must take over when this person stops approving. */
const dutiesSchema = z.object({
  /** Submitted claims with a step of theirs still to come: the count, and the oldest page. */
  claimCount: z.int(),
  claims: z.array(z.object({ id: z.string(), title: z.string(), totalYen: z.int(), owner: personSchema })),
  /** How many people have them as their own approver. */
  approverOf: z.int(),
  onCompanyRoute: z.boolean(),
});
export type Duties = z.infer<typeof dutiesSchema>;

const userDetailSchema = userSchema.extend({ duties: dutiesSchema });
export type UserDetail = z.infer<typeof userDetailSchema>;

export const usersApi = {
  list: endpoint({
    method: "GET",
    path: "/users",
    summary: "The company's people by address, without erased ones. `search` is part of a name or address.",
    access: ADMINS,
    query: pageQuery.extend({ search: textInput(MAX_NAME_LENGTH).optional() }),
    reply: pageOf(userSchema),
  }),
  deciders: endpoint({
    method: "GET",
    path: "/company/approvers",
    summary: "Everybody who can approve: the active approvers and admins",
    access: ADMINS,
    reply: pageOf(personSchema),
  }),
  create: endpoint({
    method: "POST",
    path: "/users",
    summary: "Add a person, who is told by mail",
    access: ADMINS,
    body: userInput,
    reply: userDetailSchema,
    status: 201,
  }),
  get: endpoint({
    method: "GET",
    path: "/users/:id",
    summary: "A person, and what waits for their approval",
    access: ADMINS,
    params: byId,
    reply: userDetailSchema,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/users/:id",
    summary: "Change a person. Deactivating or demoting an approver hands over their claims and routes at once.",
    access: ADMINS,
    params: byId,
    body: userPatch,
    reply: userDetailSchema,
  }),
};
