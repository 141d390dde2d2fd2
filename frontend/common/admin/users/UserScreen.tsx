import { usersApi, type Duties, type UserDetail } from "@expense/domain/api/users";
import { formatYen } from "@expense/domain/money";
import { useLocalSearchParams } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import { View } from "react-native";

import { useApiQuery } from "@expense/common/api/hooks";
import { Card } from "@expense/common/components/Card";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { SwitchField } from "@expense/common/components/fields/SwitchField";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { LoadedScreen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { FormScreen } from "@expense/common/forms/FormScreen";

import { useApproverOptions } from "../use-approver-options";
import { useUserStrings } from "./strings";
import { useUserEdit } from "./use-users";
import { UserFields } from "./UserFields";

function DutyList({ duties: { onCompanyRoute, approverOf, claimCount, claims } }: { duties: Duties }) {
  const t = useUserStrings();
  return (
    <View className="gap-1">
      {onCompanyRoute && <Text>{t.onRoute}</Text>}
      {approverOf > 0 && <Text>{t.approverOf(approverOf)}</Text>}
      {claimCount > 0 && <Text>{t.waiting(claimCount)}</Text>}
      {claims.map(({ id, title, owner, totalYen }) => (
        <ListRow
          key={id}
          icon={FileText}
          title={title}
          subtitle={owner.displayName}
          value={formatYen(totalYen)}
          className="px-0"
        />
      ))}
      {claimCount > claims.length && <Text variant="caption">{t.more(claimCount - claims.length)}</Text>}
    </View>
  );
}

function UserForm({ user }: { user: UserDetail }) {
  const t = useUserStrings();
  const editing = useUserEdit(user);
  const { control } = editing.form;
  const successors = useApproverOptions({ nobody: t.automatic, except: user.id });
  return (
    <FormScreen title={t.edit} actions={editing}>
      <UserFields control={control} userId={user.id} />
      <SwitchField control={control} name="active" label={t.active} hint={t.activeHint} />
      {editing.hasDuties && (
        <Card title={editing.handsOver ? t.handover : t.duties}>
          {editing.handsOver && (
            <ChoiceField
              control={control}
              name="successorId"
              label={t.successor}
              hint={t.successorHint}
              {...successors}
            />
          )}
          <DutyList duties={user.duties} />
        </Card>
      )}
    </FormScreen>
  );
}

export function UserScreen() {
  const t = useUserStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t.edit} query={useApiQuery(usersApi.get, { params: { id } })}>
      {(user) => <UserForm key={user.id} user={user} />}
    </LoadedScreen>
  );
}
