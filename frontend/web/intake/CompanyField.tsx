import { usePagedQuery } from "@expense/common/api/hooks";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import type { FieldProps } from "@expense/common/components/fields/field";
import { FieldRow } from "@expense/common/components/fields/FieldRow";
import { TextField } from "@expense/common/components/fields/TextField";
import { ListEnd } from "@expense/common/components/lists/PagedList";
import { originalsApi } from "@expense/domain/api/originals";
import { useEffect } from "react";
import { useController, useForm, useWatch, type FieldValues } from "react-hook-form";

import { useIntakeStrings } from "./strings";

export function CompanyField<Values extends FieldValues, Parsed>(props: Omit<FieldProps<Values, Parsed>, "label">) {
  const t = useIntakeStrings();
  const { control } = useForm({ defaultValues: { name: "" } });
  const name = useWatch({ control, name: "name" }).trim() || undefined;
  const list = usePagedQuery(originalsApi.companies, { query: { name } });
  const options = (list.rows ?? []).map((company) => ({ value: company.id, label: company.name }));
  // A company that the search has hidden must not stay chosen unseen.
  const { value, onChange } = useController(props).field;
  const isHidden = !!value && list.rows?.every(({ id }) => id !== value);
  useEffect(() => void (isHidden && onChange("")), [isHidden, onChange]);
  return (
    <>
      <FieldRow>
        <TextField control={control} name="name" label={t.companyName} />
        <ChoiceField {...props} label={t.company} options={options} />
      </FieldRow>
      <ListEnd list={{ ...list, rows: list.rows ?? [] }} />
    </>
  );
}
