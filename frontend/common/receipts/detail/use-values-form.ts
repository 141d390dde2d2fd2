import { receiptsApi, type Receipt } from "@expense/domain/api/receipts";
import { dayInput, nameInput, noteInput, orBlank, reasonInput, yenInput } from "@expense/domain/inputs";
import { z } from "zod";

import { call } from "@expense/common/api/call";
import { useSchemaForm } from "@expense/common/forms/use-form";

import { showReceipt } from "./use-receipt";

/** Date, amount and payee as the owner sees them on the paper. On a confirmed receipt they are a correction request. */
export function useValuesForm({ id, status, best, requested }: Receipt) {
  const needsReason = status === "digitized";
  const schema = z.object({
    date: orBlank(dayInput),
    amountYen: orBlank(yenInput as z.ZodType<number, string>),
    payee: orBlank(nameInput),
    reason: needsReason ? reasonInput : noteInput,
  });
  const shown = { ...best, ...requested };
  const form = useSchemaForm(schema, {
    date: shown.date ?? "",
    amountYen: String(shown.amountYen ?? ""),
    payee: shown.payee ?? "",
    reason: "",
  });

  async function save({ date, amountYen, payee, reason }: z.output<typeof schema>) {
    const params = { id };
    const values = { date: date ?? undefined, amountYen: amountYen ?? undefined, payee: payee ?? undefined };
    showReceipt(
      await (needsReason
        ? call(receiptsApi.requestCorrection, { params, body: { ...values, reason } })
        : call(receiptsApi.update, { params, body: values })),
    );
  }
  return { form, needsReason, save };
}
