import type { Paged } from "@expense/common/api/hooks";
import { Button } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { TextField, YenField } from "@expense/common/components/fields/TextField";
import { ListEnd } from "@expense/common/components/lists/PagedList";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { Table, type Column } from "@expense/common/components/Table";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { OriginalStatusPill } from "@expense/common/receipts/pills";
import type { DeskReceipt } from "@expense/domain/api/operator";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Search from "lucide-react-native/icons/search";
import { View } from "react-native";

import { useIntakeStrings } from "./strings";
import { useBatch } from "./use-batch";

type ListProps = { batchId: string; label: string; empty: string; list: Paged<DeskReceipt> };

function Receipts({ batchId, label, empty, list }: ListProps) {
  const t = useIntakeStrings();
  const format = useFormat();
  const columns: Column<DeskReceipt>[] = [
    { header: t.date, cell: ({ best }) => (best.date ? format.day(best.date) : "–") },
    { header: t.payee, wraps: true, cell: ({ best }) => best.payee ?? "–" },
    { header: t.amount, align: "right", cell: ({ best }) => (best.amountYen ? formatYen(best.amountYen) : "–") },
    {
      header: t.original,
      cell: (receipt) => (
        <View className="w-max">
          {receipt.mismatchAcceptedReason ? (
            <Pill tone="warning" label={t.accepted} />
          ) : (
            <OriginalStatusPill status={receipt.originalStatus} />
          )}
        </View>
      ),
    },
    {
      header: t.action,
      align: "right",
      cell: ({ id }) => (
        <Button
          className="items-end"
          variant="tonal"
          label={t.check}
          onPress={() => router.push(`/intake/${batchId}/${id}`)}
        />
      ),
    },
  ];
  return (
    <Loaded query={{ ...list, data: list.rows }}>
      {(rows) =>
        rows.length === 0 ? (
          <Text variant="caption" role="status">
            {empty}
          </Text>
        ) : (
          <>
            <Table label={label} columns={columns} rows={rows} keyOf={({ id }) => id} />
            <ListEnd list={list} />
          </>
        )
      }
    </Loaded>
  );
}

export function BatchScreen() {
  const t = useIntakeStrings();
  const format = useFormat();
  const { batch, finding, candidates, unshelved, shelving } = useBatch();
  const condition = {
    control: finding.control,
    onSubmit: finding.submit,
    autoComplete: "off",
  } as const;
  return (
    <Screen title={t.batch(batch.data?.barcode ?? "")} width="wide">
      <Loaded query={batch}>
        {({ id, companyName, receivedAt, count }) => (
          <>
            <Text>{t.batchFacts(companyName, receivedAt ? format.instant(receivedAt) : "–", count)}</Text>
            <Card title={t.find}>
              <View className="flex-row flex-wrap items-start gap-3">
                <View className="min-w-40 flex-1">
                  <YenField {...condition} name="amountYen" label={t.amount} autoFocus />
                </View>
                <View className="min-w-40 flex-1">
                  <TextField {...condition} name="date" label={t.date} placeholder="2027/1/31" />
                </View>
                <Button className="mt-2" icon={Search} label={t.findButton} onPress={finding.submit} />
              </View>
              {candidates && <Receipts batchId={id} label={t.find} empty={t.noneFound} list={candidates} />}
            </Card>
            <Card title={t.inBatch}>
              <Receipts batchId={id} label={t.inBatch} empty={t.noneInBatch} list={unshelved} />
              {!!unshelved.rows?.length && (
                <View className="flex-row flex-wrap items-start gap-3">
                  <View className="min-w-40 flex-1">
                    <TextField
                      control={shelving.control}
                      name="boxCode"
                      label={t.boxCode}
                      hint={t.shelveHint}
                      autoComplete="off"
                      onSubmit={shelving.submit}
                    />
                  </View>
                  <Button
                    className="mt-2"
                    icon={Archive}
                    label={t.shelve}
                    busy={shelving.busy}
                    onPress={shelving.submit}
                  />
                </View>
              )}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
