import { z } from "zod";

import { EXPORT_FORMATS, EXPORT_STATES } from "../exports";
import { dayInput, missingOr } from "../inputs";
import { ADMINS } from "../roles";
import { byId, day, endpoint, instant, pageOf, pageQuery } from "./endpoint";

const totalsSchema = z.object({ claimCount: z.int(), itemCount: z.int(), totalYen: z.int() });

export const exportSchema = totalsSchema.extend({
  id: z.string(),
  companyId: z.string(),
  from: day,
  to: day,
  format: z.enum(EXPORT_FORMATS),
  state: z.enum(EXPORT_STATES),
  fileKey: z.string().nullable(),
  sha256: z.string().nullable(),
  createdAt: instant,
});
export type Export = z.infer<typeof exportSchema>;

export const exportRangeInput = z
  .object({ from: dayInput, to: dayInput })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "period_reversed" });
export type ExportRange = z.output<typeof exportRangeInput>;

export const exportInput = exportRangeInput.safeExtend({ format: z.enum(EXPORT_FORMATS, missingOr("choice_invalid")) });

export const exportsApi = {
  preview: endpoint({
    method: "GET",
    path: "/exports/preview",
    summary: "What an export of this range would hold, and the older approved claims that it would leave behind",
    access: ADMINS,
    query: exportRangeInput,
    reply: totalsSchema.extend({ older: totalsSchema.extend({ earliest: day.nullable() }) }),
  }),
  create: endpoint({
    method: "POST",
    path: "/exports",
    summary: "Export the approved claims whose period ends in the range. 409 when none is left. Poll until it is done.",
    access: ADMINS,
    body: exportInput,
    reply: exportSchema,
    status: 202,
  }),
  list: endpoint({
    method: "GET",
    path: "/exports",
    summary: "Past exports, newest first",
    access: ADMINS,
    query: pageQuery,
    reply: pageOf(exportSchema),
  }),
  get: endpoint({
    method: "GET",
    path: "/exports/:id",
    summary: "One export",
    access: ADMINS,
    params: byId,
    reply: exportSchema,
  }),
  file: endpoint({
    method: "GET",
    path: "/exports/:id/file",
    summary: "The file, the same every time",
    access: ADMINS,
    params: byId,
    reply: "file",
  }),
};
