import { userInput, userPatch, usersApi, type UserDetail } from "@expense/domain/api/users";
import { MAX_NAME_LENGTH } from "@expense/domain/limits";
import { approves } from "@expense/domain/roles";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";

import { call } from "@expense/common/api/call";
import { usePagedQuery } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { useCreateForm, useEditForm } from "@expense/common/forms/use-record-form";

import { useUserStrings } from "./strings";

const TYPING_PAUSE_MS = 300;

export function useUserList() {
  const [typed, setTyped] = useState("");
  const [search, setSearch] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.slice(0, MAX_NAME_LENGTH)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { typed, setTyped, list: usePagedQuery(usersApi.list, { query: { search } }) };
}

/** Adding and editing share their fields. */
const userForm = userPatch.required();
export type UserValues = z.input<typeof userForm>;

export const useNewUser = () =>
  useCreateForm(
    userForm,
    { displayName: "", email: "", role: "applicant", approverId: null, active: true, successorId: null },
    ({ active, successorId, ...body }) => call(usersApi.create, { body }),
  );

export function useUserEdit({ id, displayName, email, role, approverId, active, duties }: UserDetail) {
  const t = useUserStrings();
  const saved = { displayName, email, role: userInput.shape.role.parse(role), approverId, active, successorId: null };
  const editing = useEditForm(userForm, saved, async (body) => {
    const question = { title: t.deactivateTitle(displayName), message: t.deactivateMessage, destructive: true };
    if (body.active === false && !(await confirm({ ...question, confirmLabel: t.deactivate }))) return false;
    return call(usersApi.update, { params: { id }, body });
  });
  const [nextRole, nextActive] = useWatch({ control: editing.form.control, name: ["role", "active"] });
  return {
    ...editing,
    hasDuties: duties.onCompanyRoute || duties.approverOf > 0 || duties.claimCount > 0,
    handsOver: !approves({ role: nextRole, active: nextActive }),
  };
}
