import { ACCOUNT_TYPES, bankApi, type BankReply } from "@expense/domain/api/bank";
import { View } from "react-native";

import { useApiQuery } from "@expense/common/api/hooks";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { TextField } from "@expense/common/components/fields/TextField";
import { LoadedScreen } from "@expense/common/components/Screen";
import { FormScreen } from "@expense/common/forms/FormScreen";

import { useBankStrings } from "./strings";
import { useBankForm } from "./use-bank";

const NAMES_AND_CODES = [
  { name: "bankName", code: "bankCode", digits: 4 },
  { name: "branchName", code: "branchCode", digits: 3 },
] as const;

function BankForm({ account }: BankReply) {
  const t = useBankStrings();
  const editing = useBankForm(account);
  const { control } = editing.form;
  return (
    <FormScreen title={t.editTitle} actions={editing}>
      {NAMES_AND_CODES.map(({ name, code, digits }) => (
        <View key={name} className="flex-row gap-3">
          <View className="flex-1">
            <TextField control={control} name={name} label={t[name]} />
          </View>
          <View className="w-36">
            <TextField control={control} name={code} label={t[code]} hint={t.digits(digits)} inputMode="numeric" />
          </View>
        </View>
      ))}
      <ChoiceField
        chips
        control={control}
        name="accountType"
        label={t.accountType}
        options={ACCOUNT_TYPES.map((value) => ({ value, label: t.types[value] }))}
      />
      <TextField
        control={control}
        name="accountNumber"
        label={t.accountNumber}
        hint={t.digits(7)}
        inputMode="numeric"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="holderName"
        label={t.holderName}
        hint={t.holderHint}
        autoCorrect={false}
        onSubmit={editing.save}
      />
    </FormScreen>
  );
}

export function BankFormScreen() {
  const t = useBankStrings();
  return (
    <LoadedScreen title={t.editTitle} query={useApiQuery(bankApi.get)}>
      {({ account }) => <BankForm account={account} />}
    </LoadedScreen>
  );
}
