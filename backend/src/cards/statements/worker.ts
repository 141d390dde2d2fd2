// The entry of the thread that reads statements. See in-background.ts for the server's side.
import type { SkippedRow } from "@expense/domain/cards/statement";
import type { Day } from "@expense/domain/dates";
import { Refusal, type ErrorCode } from "@expense/domain/errors";
import { createHash } from "node:crypto";

import type { NewLine } from "../line-repository";
import { readStatement, type ReadLine } from "./read-statement";

export type StatementTask = { bytes: Uint8Array; issuer: string; today: Day };
export type StatementResult = { lines: NewLine[]; skipped: SkippedRow[] } | { refusal: ErrorCode };

/** Files carry no ids. Counting occurrences keeps two identical fares apart, and finds both again in the next file. */
function identified(lines: ReadLine[]): NewLine[] {
  const seen = new Map<string, number>();
  return lines.map(({ balance, ...line }) => {
    const values = JSON.stringify([line.date, line.description, line.amountYen, balance]);
    const occurrence = (seen.get(values) ?? 0) + 1;
    seen.set(values, occurrence);
    return { ...line, externalId: createHash("sha256").update(`${values}${occurrence}`).digest("base64url") };
  });
}

export default function runTask({ bytes, ...options }: StatementTask): StatementResult {
  try {
    const { lines, skipped } = readStatement(bytes, options);
    return { lines: identified(lines), skipped };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.code };
    throw error;
  }
}
