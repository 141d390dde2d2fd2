import { PAYMENT_ACTIONS, type Owed } from "@expense/domain/api/payments";
import { formatYen } from "@expense/domain/money";
import { personName } from "@expense/domain/people";
import Banknote from "lucide-react-native/icons/banknote";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { SummaryCard } from "@expense/common/components/Card";
import { Chips } from "@expense/common/components/Chips";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { DateField } from "@expense/common/components/fields/DateField";
import { Icon } from "@expense/common/components/Icon";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

import { PaidClaims } from "./PaidClaims";
import { useReimbursementStrings } from "./strings";
import { useReimbursements } from "./use-reimbursements";

type Controller = ReturnType<typeof useReimbursements>;

function PersonOwed({ owed, areChosen, toggle }: { owed: Owed } & Pick<Controller, "areChosen" | "toggle">) {
  const t = useReimbursementStrings();
  const format = useFormat();
  const name = personName(owed, useLanguage());
  const checkbox = (claims: Owed["claims"]) => ({
    checked: areChosen(claims),
    leading: <Icon icon={areChosen(claims) ? SquareCheck : Square} color="primary" />,
    onPress: () => toggle(claims),
  });
  return (
    <View className="mx-4 mb-3 overflow-hidden rounded-card border border-outline-variant">
      <ListRow
        {...checkbox(owed.claims)}
        title={name}
        value={formatYen(owed.amountYen)}
        className="bg-surface-container"
      >
        {!owed.hasBankDetails && <Pill tone="warning" label={t.noBankDetails} />}
      </ListRow>
      {owed.claims.map((claim) => (
        <ListRow
          key={claim.id}
          {...checkbox([claim])}
          title={claim.title}
          subtitle={claim.plannedPayOn ? t.planned(format.day(claim.plannedPayOn)) : undefined}
          value={formatYen(claim.reimburseYen)}
          className="min-h-12 pl-8"
        />
      ))}
    </View>
  );
}

function PaymentDialog({ summary, action, ...dialog }: NonNullable<Controller["payment"]>) {
  const t = useReimbursementStrings();
  const { control } = dialog.form;
  const options = PAYMENT_ACTIONS.map((value) => ({ value, label: t.actions[value] }));
  return (
    <FormDialog title={t.record} submitLabel={t.confirm} {...dialog}>
      <Text>{summary}</Text>
      <ChoiceField chips control={control} name="action" label={t.action} options={options} />
      <DateField control={control} name="date" label={t.date} hint={t.hints[action]} />
    </FormDialog>
  );
}

export function ReimbursementsScreen() {
  const t = useReimbursementStrings();
  const { show, setShow, list, totalYen, shown, areChosen, toggle, selection, saveList, startRecording, payment } =
    useReimbursements();
  const header = (
    <View className="gap-1 px-4 pb-1 pt-2">
      <SummaryCard label={t.owed} figure={totalYen === undefined ? "–" : formatYen(totalYen)}>
        <Button label={t.download} busy={saveList.isPending} onPress={saveList.mutate} />
      </SummaryCard>
      <Button
        className="self-start"
        variant="text"
        label={areChosen(shown) ? t.selectNone : t.selectAll}
        onPress={() => toggle(shown)}
      />
    </View>
  );
  const footer = selection && (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <Text variant="strong">{selection}</Text>
      <Button label={t.record} className="grow" onPress={startRecording} />
    </View>
  );
  return (
    <Screen title={t.title} scroll={false} footer={footer}>
      <Chips
        scroll
        label={t.title}
        value={show}
        onChange={setShow}
        options={(["owed", "paid"] as const).map((value) => ({ value, label: t.show[value] }))}
      />
      {show === "paid" ? (
        <PaidClaims />
      ) : (
        <PagedList
          list={list}
          header={shown.length > 0 ? header : undefined}
          renderRow={(owed) => <PersonOwed owed={owed} areChosen={areChosen} toggle={toggle} />}
          empty={{ icon: Banknote, title: t.empty, message: t.emptyHint }}
        />
      )}
      {payment && <PaymentDialog {...payment} />}
    </Screen>
  );
}
