// What only the provider may do. Each command prints JSON.
import { errorMessage } from "@expense/domain/errors";
import { emailInput, nameInput } from "@expense/domain/inputs";
import type { z } from "zod";

import { asSystem } from "../audit/change";
import { createCompany } from "../companies/create";
import type { Context } from "../context";
import type { UserRow } from "../database/schema/people";
import { eraseOperator } from "../deletion/operators";
import { INVITATION, writeTo } from "../users/account-mail";
import { appointAdmin, refusingTakenEmail } from "../users/administration";
import { addOperator, deactivateOperator } from "../users/operators";
import { listOperators } from "../users/repository";
import { CommandError } from "./command-error";
import { companyWithId, withServer } from "./with-server";

function read(label: string, schema: z.ZodType<string, string>, typed: string) {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new CommandError(`${label}: ${errorMessage(error.issues[0]?.message ?? "", "en")}`);
  return data;
}

const readPerson = (email: string, options: { name: string }) => ({
  email: read("email", emailInput, email),
  displayName: read("--name", nameInput, options.name),
});

async function print(work: (context: Context) => PromiseLike<unknown>) {
  console.log(JSON.stringify(await withServer(async (context) => work(context))));
}

const printable = ({ id, email, displayName, active }: UserRow) => ({ id, email, displayName, active });

export function createCompanyCommand(options: { name: string; adminEmail: string; adminName: string }) {
  const name = read("--name", nameInput, options.name);
  const firstAdmin = {
    email: read("--admin-email", emailInput, options.adminEmail),
    displayName: read("--admin-name", nameInput, options.adminName),
  };
  return print((context) =>
    context.db.transaction(async (tx) => {
      const details = { name, createdAt: context.now().toISOString() };
      const { company, admin } = await refusingTakenEmail(createCompany(tx, details, firstAdmin));
      await writeTo(context, tx, admin, INVITATION);
      return { id: company.id, name, admin: printable(admin) };
    }),
  );
}

export function appointAdminCommand(email: string, options: { name: string; company: string }) {
  const person = readPerson(email, options);
  return print(async (context) => {
    const { id: companyId } = await companyWithId(context, options.company);
    return printable(await asSystem(context, { companyId }, (change) => appointAdmin(change, person)));
  });
}

export function addOperatorCommand(email: string, options: { name: string }) {
  const person = readPerson(email, options);
  return print(async (context) => printable(await addOperator(context, person)));
}

export function deactivateOperatorCommand(typed: string) {
  const email = read("email", emailInput, typed);
  return print(async (context) => printable(await deactivateOperator(context, email)));
}

export function eraseOperatorCommand(typed: string) {
  const email = read("email", emailInput, typed);
  return print((context) => eraseOperator(context, email));
}

export const listOperatorsCommand = () => print(async ({ db }) => (await listOperators(db)).map(printable));
