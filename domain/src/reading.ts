import { z } from "zod";

import { taxLineSchema } from "./tax";

export const READING_FIELDS = ["date", "amountYen", "payee", "taxRates", "payeeRegNo"] as const;
export type ReadingField = (typeof READING_FIELDS)[number];

export const READING_WARNINGS = ["not_receipt", "foreign_currency", "blurred", "cut_off", "too_small"] as const;
export type ReadingWarning = (typeof READING_WARNINGS)[number];

/** Fractions of the page as its preview shows it: after EXIF orientation, before `rotation`. Pages count from 1. */
export const boxSchema = z.object({
  page: z.int(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Box = z.infer<typeof boxSchema>;

/** What the server read on a receipt. An unknown field is null or empty, never a guess. */
export const proposalSchema = z.object({
  date: z.string().nullable(),
  amountYen: z.int().nullable(),
  payee: z.string().nullable(),
  taxRates: z.array(z.int()),
  /** Empty unless the lines sum to `amountYen`. */
  taxLines: z.array(taxLineSchema),
  payeeRegNo: z.string().nullable(),
  /** The shop's number, digits only. */
  payeePhone: z.string().nullable(),
  sure: z.array(z.enum(READING_FIELDS)),
  boxes: z.partialRecord(z.enum(READING_FIELDS), boxSchema),
  /** The clockwise turn that makes the first page's text upright. */
  rotation: z.literal([0, 90, 180, 270]),
  warnings: z.array(z.enum(READING_WARNINGS)),
});
export type Proposal = z.infer<typeof proposalSchema>;
