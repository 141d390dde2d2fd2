import { claimHeadInput, periodIsOrdered } from "@expense/domain/api/claims";
import { MAX_NAME_LENGTH } from "@expense/domain/limits";
import { View } from "react-native";
import type { z } from "zod";

import { DateField } from "@expense/common/components/fields/DateField";
import { FieldRow } from "@expense/common/components/fields/FieldRow";
import { TextField } from "@expense/common/components/fields/TextField";
import type { Form } from "@expense/common/forms/use-form";

import { useClaimStrings } from "./strings";

export const headSchema = claimHeadInput.refine(periodIsOrdered, { path: ["periodTo"], error: "period_reversed" });
export type Head = z.output<typeof headSchema>;

export function HeadFields({ form: { control } }: { form: Form<Head, Head> }) {
  const t = useClaimStrings();
  return (
    <View className="gap-1">
      <TextField control={control} name="title" label={t.title} limit={MAX_NAME_LENGTH} />
      <FieldRow>
        <DateField control={control} name="periodFrom" label={t.from} />
        <DateField control={control} name="periodTo" label={t.to} />
      </FieldRow>
    </View>
  );
}
