import { MAX_NAME_LENGTH } from "@expense/domain/limits";
import { EMPLOYEES } from "@expense/domain/roles";
import type { Control } from "react-hook-form";

import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { TextField } from "@expense/common/components/fields/TextField";

import { useApproverOptions } from "../use-approver-options";
import { useUserStrings } from "./strings";
import type { UserValues } from "./use-users";

/** Without `userId`, for a person who is being added. */
export function UserFields({ control, userId }: { control: Control<UserValues>; userId?: string }) {
  const t = useUserStrings();
  const approvers = useApproverOptions({ nobody: t.companyDefault, except: userId });
  return (
    <>
      <TextField control={control} name="displayName" label={t.name} limit={MAX_NAME_LENGTH} autoComplete="off" />
      <TextField
        control={control}
        name="email"
        label={t.email}
        hint={userId ? t.signsOut : t.invited}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField
        chips
        control={control}
        name="role"
        label={t.role}
        hint={t.roleHint}
        options={EMPLOYEES.map((role) => ({ value: role, label: t.roles[role] }))}
      />
      <ChoiceField control={control} name="approverId" label={t.approver} {...approvers} />
    </>
  );
}
