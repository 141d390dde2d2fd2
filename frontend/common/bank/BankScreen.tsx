import { router } from "expo-router";
import Landmark from "lucide-react-native/icons/landmark";
import Lock from "lucide-react-native/icons/lock";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { Card, Fact } from "@expense/common/components/Card";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState, Loaded } from "@expense/common/components/states";

import { useBankStrings } from "./strings";
import { useBank } from "./use-bank";

const edit = () => router.push("/settings/bank/edit");

export function BankScreen() {
  const t = useBankStrings();
  const { query, remove } = useBank();
  return (
    <Screen title={t.title}>
      <Loaded query={query}>
        {({ account }) =>
          account ? (
            <Card>
              <Fact label={t.bank}>{`${account.bankName} (${account.bankCode})`}</Fact>
              <Fact label={t.branch}>{`${account.branchName} (${account.branchCode})`}</Fact>
              <Fact label={t.accountType}>{t.types[account.accountType]}</Fact>
              <Fact label={t.accountNumber}>{account.maskedNumber}</Fact>
              <Fact label={t.holderName}>{account.holderName}</Fact>
              <ButtonRow>
                <Button variant="text" destructive label={t.remove} onPress={remove} />
                <Button variant="tonal" label={t.change} onPress={edit} />
              </ButtonRow>
            </Card>
          ) : (
            <EmptyState icon={Landmark} title={t.none} message={t.noneMessage}>
              <Button label={t.add} onPress={edit} />
            </EmptyState>
          )
        }
      </Loaded>
      <Notice icon={Lock} message={t.safety} />
    </Screen>
  );
}
