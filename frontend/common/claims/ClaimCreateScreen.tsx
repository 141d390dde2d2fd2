import { Button } from "@expense/common/components/Button";
import { Screen } from "@expense/common/components/Screen";

import { HeadFields } from "./HeadFields";
import { Picker } from "./Picker";
import { useClaimStrings } from "./strings";
import { useClaimCreate } from "./use-claim-create";

export function ClaimCreateScreen() {
  const t = useClaimStrings();
  const { form, picker, create, busy } = useClaimCreate();
  return (
    <Screen title={t.newClaim} footer={<Button label={t.create} busy={busy} onPress={create} />}>
      <HeadFields form={form} />
      <Picker picker={picker} />
    </Screen>
  );
}
