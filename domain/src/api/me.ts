import { z } from "zod";

import { nameInput } from "../inputs";
import { LANGUAGES } from "../language";
import { EMPLOYEES, ROLES } from "../roles";
import { endpoint } from "./endpoint";

export const userSchema = z.object({
  id: z.string(),
  /** Null for an operator. */
  companyId: z.string().nullable(),
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  approverId: z.string().nullable(),
  active: z.boolean(),
  /** The language of mail. */
  language: z.enum(LANGUAGES),
});
export type User = z.infer<typeof userSchema>;

/** The inbox gets every notification. These say what else announces one. */
const alertPreferences = { alertsByMail: z.boolean(), alertsOnDevice: z.boolean() };

export const meSchema = userSchema.extend({
  ...alertPreferences,
  /** `mailbox` says where paper originals are posted. */
  company: z.object({ name: z.string(), mailbox: z.string() }).nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const homeSchema = z.object({
  waitingForData: z.int(),
  draftClaims: z.int(),
  returnedClaims: z.int(),
  originalsNotPosted: z.int(),
  needingRetake: z.int(),
  unclaimedCount: z.int(),
  unclaimedYen: z.int(),
  hasReceipts: z.boolean(),
  waitingApprovals: z.int(),
  unreadNotifications: z.int(),
});
export type Home = z.infer<typeof homeSchema>;

export const meApi = {
  get: endpoint({ method: "GET", path: "/me", summary: "The caller's profile", access: ROLES, reply: meSchema }),
  update: endpoint({
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's name, language or alerts",
    access: ROLES,
    body: z.strictObject({ displayName: nameInput, language: z.enum(LANGUAGES), ...alertPreferences }).partial(),
    reply: meSchema,
  }),
  home: endpoint({ method: "GET", path: "/home", summary: "The counts on Home", access: EMPLOYEES, reply: homeSchema }),
};
