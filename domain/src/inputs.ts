// Values as people type them. Forms and the API both parse with these; each message is an error code.
import { z } from "zod";

import { parseDay } from "./dates";
import type { ErrorCode } from "./errors";
import { MAX_AMOUNT_YEN, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MIN_REASON_LENGTH } from "./limits";
import { parseYen } from "./money";
import { parseRegNo } from "./registration-number";

/** Counts characters, so 𠮷 is one. */
export const lengthOf = (text: string): number => [...text.trim()].length;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const storable = (text: string) => text.replace(/[\0\p{Cs}]/gu, "");

/** For a schema's own error: "required" only when nothing was given. */
export const missingOr = (code: ErrorCode) => ({
  error: ({ input }: { input?: unknown }) => (input == null || input === "" ? "required" : code),
});

const anyText = z.string(missingOr("not_text"));

/** Far more than any field takes. Normalising a megabyte of combining marks would hold the server for minutes. */
const LONGEST_TYPED = 5000;

/** The start of every text field: what is too long is refused before anything works on it. */
export const typedInput = anyText.max(LONGEST_TYPED, { error: "too_long", abort: true }).overwrite(storable);

function readWith<T>(parse: (typed: string) => T | null, code: ErrorCode) {
  return (typed: string | number, context: z.RefinementCtx) => {
    const text = String(typed).trim();
    const value = text.length > LONGEST_TYPED ? null : parse(text);
    if (value !== null) return value;
    context.addIssue({ code: "custom", message: text === "" ? "required" : code });
    return z.NEVER;
  };
}

export const textInput = (maxLength: number) =>
  typedInput.trim().refine((text) => lengthOf(text) <= maxLength, "too_long");

const isVisible = (text: string) => /[^\s\p{Cc}\p{Cf}]/u.test(text);

export const nameInput = textInput(MAX_NAME_LENGTH).refine(isVisible, "required");

export const noteInput = textInput(MAX_NOTE_LENGTH);

export const reasonInput = noteInput.refine((text) => lengthOf(text) >= MIN_REASON_LENGTH, "reason_too_short");

export const emailInput = typedInput
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .min(1, "required")
  .pipe(z.email("email_invalid").max(254, "too_long"));

export const isClaimableAmount = (amount: number): boolean => amount > 0 && amount <= MAX_AMOUNT_YEN;

const parseSignedYen = (typed: string) => (/^-\d+$/.test(typed) ? Number(typed) : parseYen(typed));

export const yenInput = z
  .union([z.number(), z.string()], missingOr("amount_invalid"))
  .transform(readWith(parseSignedYen, "amount_invalid"))
  .refine(isClaimableAmount, "amount_out_of_range");

export const dayInput = anyText.transform(readWith(parseDay, "date_invalid"));

export const regNoInput = anyText.transform(readWith(parseRegNo, "reg_no_invalid"));

/** An optional field: an empty box means "none". */
export const orBlank = <Value>(schema: z.ZodType<Value, string>) =>
  z
    .string()
    .nullable()
    .transform((typed) => (typed && storable(typed).trim() ? typed : null))
    .pipe(schema.nullable());

/** An amount in a search, where it arrives as text. */
export const searchYenInput = orBlank(z.string().pipe(yenInput as z.ZodType<number, string>));

export const idSchema = z.uuid(missingOr("id_invalid")).toLowerCase();
