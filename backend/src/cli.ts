#!/usr/bin/env node
import { Command } from "commander";

// Each verb loads its own code, so that a quick command does not wait for the server's.
const program = new Command("expense-settlement");

program
  .command("statement <file>")
  .description("print the lines of a card, IC or bank statement as JSON")
  .requiredOption("--issuer <id>", "an id from the catalogue, such as rakuten-card, or other")
  .option("--today <date>", "the day from which dates without a year count back")
  .action(async (file, options) => (await import("./commands/statement")).printStatement(file, options));

await program.parseAsync();
