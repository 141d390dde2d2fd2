import { meApi, type Me } from "@expense/domain/api/me";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";
import { setProfile } from "@expense/common/session/session";
import { useMe } from "@expense/common/session/store";

/** A switch moves at once, and back again if the save fails. */
export function useAlertSetting(name: keyof Pick<Me, "alertsByMail" | "alertsOnDevice">) {
  const saved = useMe()[name];
  const { mutate, isPending, variables } = useAction(async (on: boolean) =>
    setProfile(await call(meApi.update, { body: { [name]: on } })),
  );
  return { value: isPending ? variables : saved, onChange: (on: boolean) => void (isPending || mutate(on)) };
}
