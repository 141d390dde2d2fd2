#!/usr/bin/env node
import { Command } from "commander";

// Each verb loads its own code, so that a quick command does not wait for the server's.
const program = new Command("expense-settlement");

await program.parseAsync();
