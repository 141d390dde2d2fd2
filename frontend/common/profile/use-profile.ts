import { meApi } from "@expense/domain/api/me";
import { nameInput } from "@expense/domain/inputs";
import { z } from "zod";

import { call } from "@expense/common/api/call";
import { useEditForm } from "@expense/common/forms/use-record-form";
import { setProfile } from "@expense/common/session/session";
import { useMe } from "@expense/common/session/store";

const profileForm = z.object({ displayName: nameInput });

export function useProfile() {
  const me = useMe();
  const editing = useEditForm(profileForm, { displayName: me.displayName }, async (_edited, body) =>
    setProfile(await call(meApi.update, { body })),
  );
  return { me, ...editing };
}
