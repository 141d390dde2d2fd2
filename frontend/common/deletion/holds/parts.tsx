import { holdsApi, type LegalHold } from "@expense/domain/api/deletion";
import { personName } from "@expense/domain/people";
import { router } from "expo-router";
import Gavel from "lucide-react-native/icons/gavel";
import { View } from "react-native";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";
import { Button } from "@expense/common/components/Button";
import { confirm } from "@expense/common/components/confirm";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

import { ReasonDialog } from "../ReasonDialog";
import { useHoldStrings } from "./strings";

export type HoldTarget = { userId: string; receiptId?: string };

export function HoldRow({ hold, className }: { hold: LegalHold; className?: string }) {
  const t = useHoldStrings();
  const language = useLanguage();
  const { instant } = useFormat();
  const release = useAction(async () => {
    if (await confirm({ title: t.releaseTitle, message: t.releaseMessage, confirmLabel: t.release, destructive: true }))
      await call(holdsApi.release, { params: { id: hold.id } });
  });
  return (
    <View className={className}>
      <View className="flex-row items-center">
        <ListRow
          icon={Gavel}
          tone="warning"
          title={personName(hold.person, language)}
          subtitle={`${hold.receiptId ? t.oneReceipt : t.everything} · ${instant(hold.createdAt)}`}
          onPress={hold.receiptId ? () => router.navigate(`/receipts/${hold.receiptId}`) : undefined}
          className="flex-1 px-0"
        />
        <Button variant="text" label={t.release} onPress={release.mutate} />
      </View>
      <Text variant="caption" selectable className="pb-2 pl-14">
        {hold.reason ?? t.afterRestore}
      </Text>
    </View>
  );
}

export function HoldDialog({
  target,
  onPlaced,
  onClose,
}: {
  target: HoldTarget;
  onPlaced?: () => void;
  onClose: () => void;
}) {
  const t = useHoldStrings();
  const place = ({ reason }: { reason: string }) =>
    call(holdsApi.place, { body: { ...target, reason } }).then(onPlaced);
  return <ReasonDialog words={t.placing(target.receiptId !== undefined)} onSubmit={place} onClose={onClose} />;
}
