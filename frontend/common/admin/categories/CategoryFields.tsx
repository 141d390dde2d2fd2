import type { CategoryInput } from "@expense/domain/api/company";
import { MAX_NAME_LENGTH } from "@expense/domain/limits";
import { TAX_RATES } from "@expense/domain/tax";
import type { Control } from "react-hook-form";

import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { TextField } from "@expense/common/components/fields/TextField";

import { useCategoryStrings } from "./strings";

const RATES = TAX_RATES.map((rate) => ({ value: rate, label: `${rate}%` }));

export function CategoryFields({ control }: { control: Control<CategoryInput> }) {
  const t = useCategoryStrings();
  return (
    <>
      <TextField control={control} name="name" label={t.name} limit={MAX_NAME_LENGTH} />
      <TextField
        control={control}
        name="accountCode"
        label={t.accountCode}
        hint={t.accountCodeHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField chips control={control} name="taxRate" label={t.taxRate} hint={t.taxRateHint} options={RATES} />
    </>
  );
}
