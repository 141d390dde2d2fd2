import { MAX_NAME_LENGTH } from "@expense/domain/limits";

import { Card, Fact } from "@expense/common/components/Card";
import { TextField } from "@expense/common/components/fields/TextField";
import { Text } from "@expense/common/components/Text";
import { FormScreen } from "@expense/common/forms/FormScreen";

import { useProfileStrings } from "./strings";
import { useProfile } from "./use-profile";

export function ProfileScreen() {
  const t = useProfileStrings();
  const { me, form, ...actions } = useProfile();
  return (
    <FormScreen title={t.title} actions={actions}>
      <TextField
        control={form.control}
        name="displayName"
        label={t.name}
        hint={t.nameHint}
        limit={MAX_NAME_LENGTH}
        autoComplete="name"
        onSubmit={actions.save}
      />
      <Card>
        <Fact label={t.email}>{me.email}</Fact>
        {me.company && <Fact label={t.company}>{me.company.name}</Fact>}
        <Text variant="caption">{t.changedElsewhere}</Text>
      </Card>
    </FormScreen>
  );
}
