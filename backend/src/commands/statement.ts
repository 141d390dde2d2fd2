import { findIssuer } from "@expense/domain/cards/catalogue";
import { parseDay, tokyoDay } from "@expense/domain/dates";
import { Refusal } from "@expense/domain/errors";
import { readFile } from "node:fs/promises";

import { readStatement } from "../cards/statements/read-statement";

/** Prints a statement's lines and skipped rows as JSON, or the reason it is refused. */
export async function printStatement(file: string, options: { issuer: string; today?: string }) {
  try {
    if (!findIssuer(options.issuer)) throw new Refusal("issuer_unknown");
    const today = options.today === undefined ? tokyoDay(new Date()) : parseDay(options.today);
    if (!today) throw new Refusal("date_invalid");
    const { lines, skipped } = readStatement(await readFile(file), { issuer: options.issuer, today });
    console.log(JSON.stringify({ lines: lines.map(({ balance, ...line }) => line), skipped }));
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
