import { Button, ButtonRow } from "@expense/common/components/Button";
import { Icon, IconDisc } from "@expense/common/components/Icon";
import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { useReceiptStrings } from "@expense/common/receipts/strings";
import { formatYen } from "@expense/domain/money";
import Check from "lucide-react-native/icons/check";
import Mailbox from "lucide-react-native/icons/mailbox";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { QueuedPhoto } from "../queue/QueuedPhoto";
import { refusalMessage, useQueueStrings } from "../queue/strings";
import { useCaptureStrings } from "./strings";
import type { Shot } from "./use-shots";

type Props = { shot: Shot; reminder: string; onRetake: () => void; onKeep: () => void };

/** What became of the last photo: its reading, what is wrong with it, and where its paper goes. */
export function ShotCard({ shot: { entry, receipt, warning, isPaper }, reminder, onRetake, onKeep }: Props) {
  const t = useCaptureStrings();
  const queueWords = useQueueStrings();
  const words = useReceiptStrings();
  const format = useFormat();
  const { amountYen, date } = entry?.provisional ?? receipt?.best ?? {};
  const reading = [amountYen && formatYen(amountYen), date && format.day(date)].filter(Boolean);
  const hasReading = reading.length > 0;
  const isBeingRead = !entry && (receipt?.reading ?? "pending") === "pending";
  const fault = entry?.refusal ? refusalMessage(entry.refusal) : warning && words.warnings[warning];

  return (
    <View aria-live="polite" className="gap-2 rounded-card bg-surface p-3">
      <View className="flex-row items-center gap-3">
        {entry ? (
          <QueuedPhoto entry={entry} />
        ) : (
          <IconDisc icon={fault ? TriangleAlert : Check} tone={fault ? "warning" : "success"} />
        )}
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap gap-x-2">
            {(hasReading ? reading : [isBeingRead ? t.reading : t.savedOnly]).map((part) => (
              <Text key={part} variant="strong">
                {part}
              </Text>
            ))}
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            {entry && !entry.refusal && <Pill tone="info" label={queueWords.waiting} />}
            {hasReading && receipt?.status !== "digitized" && <Pill tone="warning" label={words.provisional} />}
          </View>
        </View>
        {!fault && isPaper && <Button variant="text" label={words.retake} onPress={onRetake} />}
      </View>
      {fault ? (
        <>
          <Text variant="label" role="alert" className="text-error">
            {fault}
          </Text>
          <ButtonRow>
            {!entry?.refusal && <Button variant="text" label={t.keep} onPress={onKeep} />}
            <Button label={words.retake} onPress={onRetake} />
          </ButtonRow>
        </>
      ) : (
        isPaper && (
          <View className="flex-row items-center gap-2">
            <Icon icon={Mailbox} color="primary" size={18} />
            <Text variant="caption" className="flex-1">
              {reminder}
            </Text>
          </View>
        )
      )}
    </View>
  );
}
