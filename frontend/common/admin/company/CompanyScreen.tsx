import { companyApi, type Company } from "@expense/domain/api/company";
import { MAX_NAME_LENGTH, MAX_RETENTION_YEARS, MIN_RETENTION_YEARS } from "@expense/domain/limits";

import { useApiQuery } from "@expense/common/api/hooks";
import { Card } from "@expense/common/components/Card";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { TextField } from "@expense/common/components/fields/TextField";
import { LoadedScreen } from "@expense/common/components/Screen";
import { FormScreen } from "@expense/common/forms/FormScreen";

import { useCompanyStrings } from "./strings";
import { useCompanyEdit } from "./use-company";

const numbered = (from: number, to: number, label: (value: number) => string) =>
  Array.from({ length: to - from + 1 }, (_, index) => ({ value: from + index, label: label(from + index) }));

const CODE_INPUT = { autoCapitalize: "characters", autoCorrect: false } as const;

function CompanyForm({ company }: { company: Company }) {
  const t = useCompanyStrings();
  const editing = useCompanyEdit(company);
  const { control } = editing.form;
  return (
    <FormScreen title={t.title} actions={editing}>
      <TextField control={control} name="name" label={t.name} limit={MAX_NAME_LENGTH} />
      <TextField control={control} name="invoiceRegNo" label={t.regNo} hint={t.regNoHint} {...CODE_INPUT} />
      <TextField control={control} name="mailbox" label={t.mailbox} hint={t.mailboxHint} limit={MAX_NAME_LENGTH} />
      <Card title={t.retention}>
        <ChoiceField control={control} name="fiscalYearEndMonth" label={t.yearEnd} options={numbered(1, 12, t.month)} />
        <ChoiceField
          control={control}
          name="retentionYears"
          label={t.retentionYears}
          hint={t.retentionHint}
          options={numbered(MIN_RETENTION_YEARS, MAX_RETENTION_YEARS, t.years)}
        />
      </Card>
      <Card title={t.journal}>
        <TextField control={control} name="creditAccountName" label={t.creditName} />
        <TextField control={control} name="creditAccountCode" label={t.creditCode} {...CODE_INPUT} />
      </Card>
    </FormScreen>
  );
}

export function CompanyScreen() {
  const t = useCompanyStrings();
  return (
    <LoadedScreen title={t.title} query={useApiQuery(companyApi.get)}>
      {(company) => <CompanyForm company={company} />}
    </LoadedScreen>
  );
}
