import { Refusal } from "@expense/domain/errors";

import type { Context } from "../context";
import { INVITATION, writeTo } from "./account-mail";
import { refusingTakenEmail, signOutEverywhere } from "./administration";
import { findUserByEmail, insertUser, updateOperator } from "./repository";

/** Adding a deactivated operator again brings them back. */
export const addOperator = (context: Context, person: { email: string; displayName: string }) =>
  context.db.transaction(async (tx) => {
    const returning = (await findUserByEmail(tx, person.email))?.active === false;
    const operator =
      (returning && (await updateOperator(tx, person.email, { ...person, active: true }))) ||
      (await refusingTakenEmail(
        insertUser(tx, { ...person, role: "operator", createdAt: context.now().toISOString() }),
      ));
    await writeTo(context, tx, operator, INVITATION);
    return operator;
  });

export const deactivateOperator = ({ db }: Context, email: string) =>
  db.transaction(async (tx) => {
    const operator = await updateOperator(tx, email, { active: false });
    if (!operator) throw new Refusal("operator_unknown");
    await signOutEverywhere(tx, operator.id);
    return operator;
  });
