#!/usr/bin/env node
import { Refusal } from "@expense/domain/errors";
import { Command, Option } from "commander";

import { CommandError } from "./commands/command-error";

// Each verb loads its own code, so that a quick command does not wait for the server's.
const program = new Command("expense-settlement");

program
  .command("start")
  .description("run the trial: an embedded database, invented accounts and a fixed sign-in code")
  .addOption(new Option("--port <port>", "where to listen").env("PORT").default("4000"))
  .addOption(new Option("--data-dir <folder>", "where the trial keeps its data").env("DATA_DIR").default("data"))
  .option("--sample-data", "fill the first company with a month of invented receipts and claims")
  .option("--lan", "let a phone on this network in, with a random sign-in code")
  .action(async (options) => (await import("./commands/start")).startTrial(options));

program
  .command("serve")
  .description("run the production server, with the settings in the environment")
  .option("--no-jobs", "leave background jobs to `work` processes")
  .action(async (options) => (await import("./commands/serve")).serve(options));

program
  .command("work")
  .description("run background jobs for the production server: reading, mail, exports and erasure")
  .action(async () => (await import("./commands/serve")).work());

const provider = () => import("./commands/provider");

program
  .command("create-company")
  .description("create a company with the usual categories, and invite its first admin")
  .requiredOption("--name <name>", "the company's name")
  .requiredOption("--admin-email <email>", "the address that the admin signs in with")
  .requiredOption("--admin-name <name>", "the admin's name")
  .action(async (options) => (await provider()).createCompanyCommand(options));

program
  .command("appoint-admin <email>")
  .description("give an admin to a company that has none, as can happen after a restore")
  .requiredOption("--name <name>", "the admin's name")
  .requiredOption("--company <id>", "the company's id, which `verify` prints")
  .action(async (email, options) => (await provider()).appointAdminCommand(email, options));

const operators = program.command("operators").description("manage the provider's operators, who serve every company");
operators
  .command("list")
  .description("print every operator")
  .action(async () => (await provider()).listOperatorsCommand());
operators
  .command("add <email>")
  .description("invite an operator, or bring a deactivated one back")
  .requiredOption("--name <name>", "the operator's name")
  .action(async (email, options) => (await provider()).addOperatorCommand(email, options));
operators
  .command("deactivate <email>")
  .description("end an operator's access")
  .action(async (email) => (await provider()).deactivateOperatorCommand(email));
operators
  .command("erase <email>")
  .description("erase a deactivated operator's name, address and sign-ins, for good")
  .action(async (email) => (await provider()).eraseOperatorCommand(email));

program
  .command("backup <folder>")
  .description("copy the production database and files to a new folder, while the server runs")
  .action(async (folder) => (await import("./commands/backup")).backUp(folder));

program
  .command("restore <folder>")
  .description("load a backup into an empty database, erase again whoever was erased since, and verify")
  .action(async (folder) => (await import("./commands/restore")).restore(folder));

program
  .command("verify")
  .description("check the audit chain and every stored image and export, and name what was altered or is missing")
  .option("--company <id>", "only this company")
  .action(async (options) => (await import("./commands/verify")).verify(options));

program
  .command("read <files...>")
  .description("print the date, total, payee and tax of each receipt as a line of JSON")
  .action(async (files) => (await import("./commands/read")).readFiles(files));

program
  .command("statement <file>")
  .description("print the lines of a card, IC or bank statement as JSON")
  .requiredOption("--issuer <id>", "an id from the catalogue, such as rakuten-card, or other")
  .option("--today <date>", "the day from which dates without a year count back")
  .action(async (file, options) => (await import("./commands/statement")).printStatement(file, options));

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommandError || error instanceof Refusal) program.error(error.message);
  throw error;
});
