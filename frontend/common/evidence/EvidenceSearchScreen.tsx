import Download from "lucide-react-native/icons/download";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { DateField } from "@expense/common/components/fields/DateField";
import { FieldRow } from "@expense/common/components/fields/FieldRow";
import { SwitchField } from "@expense/common/components/fields/SwitchField";
import { TextField, YenField } from "@expense/common/components/fields/TextField";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";

import { EvidenceRow } from "./EvidenceRow";
import { useEvidenceStrings } from "./strings";
import { useEvidenceSearch } from "./use-evidence-search";

export function EvidenceSearchScreen() {
  const t = useEvidenceStrings();
  const { control, onlyBlanks, search, clear, list, saveResult } = useEvidenceSearch();
  const amount = { control, disabled: onlyBlanks, onSubmit: search };
  const conditions = (
    <View className="gap-3 px-4 py-2">
      <FieldRow>
        <DateField control={control} name="dateFrom" label={t.dateFrom} />
        <DateField control={control} name="dateTo" label={t.dateTo} />
      </FieldRow>
      <FieldRow>
        <YenField {...amount} name="amountFrom" label={t.amountFrom} />
        <YenField {...amount} name="amountTo" label={t.amountTo} />
      </FieldRow>
      <TextField control={control} name="payee" label={t.payee} hint={t.payeeHint} onSubmit={search} />
      <SwitchField control={control} name="blankAmount" label={t.blankAmount} />
      <ButtonRow>
        <Button variant="text" label={t.clear} onPress={clear} />
        <Button icon={Search} label={t.search} onPress={search} />
      </ButtonRow>
      {!!list.rows?.length && (
        <View className="flex-row flex-wrap items-center justify-end gap-3 border-t border-outline-variant pt-3">
          <View className="min-w-48 flex-1">
            <Text variant="strong" role="heading" aria-level={2}>
              {t.results}
            </Text>
            <Text variant="caption">{t.downloadHint}</Text>
          </View>
          <Button
            variant="tonal"
            icon={Download}
            label={t.download}
            busy={saveResult.isPending}
            onPress={saveResult.mutate}
          />
        </View>
      )}
    </View>
  );
  return (
    <Screen title={t.title} scroll={false}>
      <PagedList
        list={list}
        header={conditions}
        renderRow={(receipt) => <EvidenceRow receipt={receipt} />}
        empty={{ icon: SearchX, title: t.empty, message: t.emptyHint }}
      />
    </Screen>
  );
}
