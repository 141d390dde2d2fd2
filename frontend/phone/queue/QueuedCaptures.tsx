import { Button, ButtonRow, IconButton } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { useOnline } from "@expense/common/device/use-online";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useFormat } from "@expense/common/i18n/format";
import { useReceiptStrings } from "@expense/common/receipts/strings";
import { formatYen } from "@expense/domain/money";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { QueuedPhoto } from "./QueuedPhoto";
import { refusalMessage, useQueueStrings } from "./strings";
import { useQueuedCaptures } from "./use-queued-captures";

/** The photos that have not reached the server. Nothing when there are none. */
export function QueuedCaptures({ className }: { className?: string }) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const words = useReceiptStrings();
  const format = useFormat();
  const online = useOnline();
  const { count, shown, showAll, uploadNow, retry, discard } = useQueuedCaptures();
  if (count === 0) return null;

  const canHurry = online && shown.some(({ attempts, refusal }) => attempts > 0 && !refusal);
  return (
    <Card
      title={t.onPhone(count)}
      className={className}
      accessory={canHurry && <Button variant="text" label={t.uploadNow} onPress={uploadNow} />}
    >
      {shown.map((entry) => {
        const { provisional, refusal } = entry;
        const amount = provisional?.amountYen ? formatYen(provisional.amountYen) : null;
        return (
          <View key={entry.fileName} className="gap-2">
            <ListRow
              className="p-0"
              leading={<QueuedPhoto entry={entry} />}
              title={amount ?? (entry.isRetake ? t.retake : t.receipt)}
              subtitle={provisional?.date ? format.day(provisional.date) : format.instant(entry.capturedAt)}
              trailing={!refusal && <IconButton icon={Trash} label={t.discard} onPress={() => discard(entry)} />}
            >
              {refusal ? (
                <Pill tone="error" icon={CircleAlert} label={t.failed} />
              ) : (
                <Pill tone="info" icon={CloudUpload} label={t.waiting} />
              )}
              {!!(amount ?? provisional?.date) && <Pill tone="warning" label={words.provisional} />}
            </ListRow>
            {refusal && (
              <>
                <Text variant="caption" role="alert" className="text-error">
                  {refusalMessage(refusal)}
                </Text>
                <ButtonRow>
                  <Button variant="text" destructive label={t.discard} onPress={() => discard(entry)} />
                  <Button variant="tonal" label={common.retry} onPress={() => retry(entry)} />
                </ButtonRow>
              </>
            )}
          </View>
        );
      })}
      {count > shown.length && <Button variant="text" label={t.showAll(count)} onPress={showAll} />}
    </Card>
  );
}
