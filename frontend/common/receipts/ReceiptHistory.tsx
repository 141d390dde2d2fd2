import { receiptsApi, type ReceiptHistory as History } from "@expense/domain/api/receipts";
import { formatYen } from "@expense/domain/money";
import { useState } from "react";
import { View } from "react-native";

import { useApiQuery } from "@expense/common/api/hooks";
import { Chips } from "@expense/common/components/Chips";
import { Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";

import { useHistoryStrings } from "./history-strings";
import { ReceiptViewer } from "./ReceiptViewer";

const FIELDS = ["date", "amountYen", "payee", "taxRate", "payeeRegNo"] as const;
const REASONS = ["correctionReason", "declinedReason", "returnedReason", "mismatchNote", "mismatchAcceptedReason"];

function Entry({ entry: { action, at, by, change } }: { entry: History["entries"][number] }) {
  const t = useHistoryStrings();
  const format = useFormat();
  function written(field: (typeof FIELDS)[number], value: unknown) {
    if (value == null) return "–";
    if (field === "amountYen") return formatYen(Number(value));
    if (field === "date") return format.day(String(value));
    return field === "taxRate" ? `${value}%` : String(value);
  }
  const values = FIELDS.flatMap((field) => {
    const [before, after] = change?.[field] ?? [];
    if (before == null && after == null) return [];
    return `${t.fields[field]}: ${before == null ? "" : `${written(field, before)} → `}${written(field, after)}`;
  });
  const reasons = REASONS.map((field) => change?.[field]?.[1]).filter((reason) => typeof reason === "string");
  return (
    <View role="listitem" className="border-l-2 border-outline-variant pl-3">
      <Text variant="label">{t.actions[action] ?? t.changed}</Text>
      {[...reasons, ...values].map((line) => (
        <Text key={line} variant="caption" className="text-on-surface">
          {line}
        </Text>
      ))}
      <Text variant="caption" className="text-xs">
        {format.instant(at)} · {t.by[by ?? "system"]}
      </Text>
    </View>
  );
}

function Versions({ id, images }: { id: string; images: History["images"] }) {
  const t = useHistoryStrings();
  const [version, setVersion] = useState<number>();
  const image = images.find((one) => one.version === version);
  return (
    <>
      <Chips
        label={t.photos}
        options={images.map((one) => ({ value: one.version, label: t.photo(one.version) }))}
        value={version}
        onChange={setVersion}
      />
      {image && <ReceiptViewer key={version} receipt={{ id, image }} />}
    </>
  );
}

/** Every change, newest first, and each photo if the receipt was retaken. */
export function ReceiptHistory({ receiptId: id }: { receiptId: string }) {
  return (
    <Loaded query={useApiQuery(receiptsApi.history, { params: { id } })}>
      {({ images, entries }) => (
        <View className="gap-3">
          {images.length > 1 && <Versions id={id} images={images} />}
          <View role="list" className="gap-3">
            {[...entries].reverse().map((entry) => (
              <Entry key={entry.id} entry={entry} />
            ))}
          </View>
        </View>
      )}
    </Loaded>
  );
}
