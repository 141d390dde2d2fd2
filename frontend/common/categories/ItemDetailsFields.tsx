import type { itemDetailsInput } from "@expense/domain/api/item-details";
import { PAYERS } from "@expense/domain/items";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";
import type { Control, FieldPath } from "react-hook-form";
import type { z } from "zod";

import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { TextField } from "@expense/common/components/fields/TextField";
import { defineStrings } from "@expense/common/i18n/strings";

import { useCategories } from "./use-categories";

const useStrings = defineStrings({
  en: {
    labels: { categoryId: "Category", purpose: "Purpose", attendees: "Attendees (optional)", paidBy: "Paid by" },
    payers: { employee: "Me", company: "Company card or account" },
  },
  ja: {
    labels: { categoryId: "経費科目", purpose: "目的", attendees: "参加者（任意）", paidBy: "支払い" },
    payers: { employee: "自分で立替", company: "会社のカード・口座" },
  },
});

type Details = z.input<typeof itemDetailsInput>;
type Props<Values extends Details, Parsed> = { control: Control<Values, unknown, Parsed>; disabled?: boolean };

/** What only the owner knows about an expense, in any form that has these fields. */
export function ItemDetailsFields<Values extends Details, Parsed>(props: Props<Values, Parsed>) {
  const t = useStrings();
  const { options, hint } = useCategories();
  const field = (name: keyof Details) => ({ ...props, name: name as FieldPath<Values>, label: t.labels[name] });
  return (
    <>
      <ChoiceField {...field("categoryId")} chips options={options} hint={hint} />
      <TextField {...field("purpose")} limit={MAX_NOTE_LENGTH} />
      <TextField {...field("attendees")} limit={MAX_NOTE_LENGTH} />
      <ChoiceField {...field("paidBy")} chips options={PAYERS.map((value) => ({ value, label: t.payers[value] }))} />
    </>
  );
}
