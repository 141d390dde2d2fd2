import { tokyoDay } from "@expense/domain/dates";
import { exportFlags, type ExportFormat } from "@expense/domain/exports";
import { personName } from "@expense/domain/people";
import { mainRate, TAX_RATES } from "@expense/domain/tax";

import type { CsvColumns } from "../files/csv";
import type { ExportLine } from "./repository";

type Columns = CsvColumns<ExportLine>;
type Company = { creditAccountName: string; creditAccountCode: string };

function columnsOfRate(rate: number): Columns {
  const lineOf = ({ item }: ExportLine) => item.taxLines.find((line) => line.rate === rate);
  return {
    [`amount_${rate}`]: (line) => lineOf(line)?.grossYen ?? 0,
    ...(rate > 0 && { [`tax_${rate}`]: (line: ExportLine) => lineOf(line)?.taxYen ?? 0 }),
  };
}

const EXPENSE: Columns = {
  amount: ({ item }) => item.amountYen,
  tax_rate: ({ item }) => mainRate(item.taxLines),
  ...Object.fromEntries(TAX_RATES.flatMap((rate) => Object.entries(columnsOfRate(rate)))),
  payee: ({ receipt, cardDescription }) => receipt?.payee ?? cardDescription,
  registration_number: ({ receipt }) => receipt?.payeeRegNo,
  purpose: ({ item }) => item.purpose,
  attendees: ({ item }) => item.attendees,
  paid_by: ({ item }) => item.paidBy,
  employee: ({ employee }) => personName(employee, "ja"),
  employee_id: ({ item }) => item.ownerId,
  claim_id: ({ item }) => item.claimId,
  item_id: ({ item }) => item.id,
  receipt_id: ({ item }) => item.receiptId,
  flags: ({ item, receipt }) => exportFlags(item, receipt).join(" "),
};

export const COLUMNS_OF_FORMAT: Record<ExportFormat, (company: Company) => Columns> = {
  csv_journal: (company) => ({
    date: ({ item }) => item.date,
    debit_account: ({ item }) => item.accountName,
    debit_account_code: ({ item }) => item.accountCode,
    credit_account: () => company.creditAccountName,
    credit_account_code: () => company.creditAccountCode,
    ...EXPENSE,
  }),
  csv_generic: () => ({
    claim_title: ({ claim }) => claim.title,
    period_from: ({ claim }) => claim.periodFrom,
    period_to: ({ claim }) => claim.periodTo,
    approved_on: ({ claim }) => claim.decidedAt && tokyoDay(claim.decidedAt),
    date: ({ item }) => item.date,
    category: ({ item }) => item.accountName,
    account_code: ({ item }) => item.accountCode,
    ...EXPENSE,
  }),
};
