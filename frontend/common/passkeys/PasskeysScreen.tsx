import type { Passkey } from "@expense/domain/api/passkeys";
import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { IconButton } from "@expense/common/components/Button";
import { TextField } from "@expense/common/components/fields/TextField";
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useFormat } from "@expense/common/i18n/format";

import { usePasskeyStrings } from "./strings";
import { useNewPasskey, usePasskeys } from "./use-passkeys";

function PasskeyRow({
  passkey: { name, createdAt, lastUsedAt },
  onRemove,
}: {
  passkey: Passkey;
  onRemove: () => void;
}) {
  const t = usePasskeyStrings();
  const { instant } = useFormat();
  return (
    <ListRow
      icon={KeyRound}
      title={name}
      subtitle={lastUsedAt ? t.usedOn(instant(lastUsedAt)) : t.addedOn(instant(createdAt))}
      trailing={<IconButton icon={Trash} color="error" label={t.removeNamed(name)} onPress={onRemove} />}
    />
  );
}

function NewPasskeyDialog({ onClose }: { onClose: () => void }) {
  const t = usePasskeyStrings();
  const { form, onSubmit } = useNewPasskey();
  return (
    <FormDialog title={t.add} form={form} submitLabel={t.create} onSubmit={onSubmit} onClose={onClose}>
      <TextField control={form.control} name="name" label={t.name} hint={t.nameHint} autoFocus />
    </FormDialog>
  );
}

export function PasskeysScreen() {
  const t = usePasskeyStrings();
  const { list, canAdd, naming, startAdding, stopAdding, remove } = usePasskeys();
  const add = canAdd && <FloatingButton icon={Plus} label={t.add} onPress={startAdding} />;
  return (
    <Screen title={t.title} scroll={false} floating={add}>
      {!canAdd && (
        <View className="px-4 py-2">
          <Notice message={t.unsupported} />
        </View>
      )}
      <PagedList
        list={list}
        empty={{ icon: KeyRound, title: t.none, message: t.intro }}
        renderRow={(passkey) => <PasskeyRow passkey={passkey} onRemove={() => remove(passkey)} />}
      />
      {naming && <NewPasskeyDialog onClose={stopAdding} />}
    </Screen>
  );
}
