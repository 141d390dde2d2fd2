import { FormScreen } from "@expense/common/forms/FormScreen";

import { useUserStrings } from "./strings";
import { useNewUser } from "./use-users";
import { UserFields } from "./UserFields";

export function NewUserScreen() {
  const t = useUserStrings();
  const creating = useNewUser();
  return (
    <FormScreen title={t.add} actions={creating}>
      <UserFields control={creating.form.control} />
    </FormScreen>
  );
}
