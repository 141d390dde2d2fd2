import { itemDetailsInput } from "@expense/domain/api/item-details";
import type { Item } from "@expense/domain/api/items";
import { dayInput, orBlank, yenInput } from "@expense/domain/inputs";
import { isPurposeEnough } from "@expense/domain/items";
import type { z } from "zod";

import { today } from "@expense/common/i18n/format";

/** A date or amount may stay blank only while its receipt has not been read. */
export const itemSchemaFor = (item: Item | null) =>
  itemDetailsInput.extend({
    date: orBlank(dayInput).refine((date) => date !== null || item?.date === null, "required"),
    amountYen: orBlank(yenInput as z.ZodType<number, string>).refine(
      (amount) => amount !== null || item?.amountYen === null,
      "required",
    ),
    purpose: itemDetailsInput.shape.purpose.refine(
      (purpose) => isPurposeEnough(purpose, Boolean(item?.receipt)),
      "purpose_too_short",
    ),
  });

export type ItemForm = z.input<ReturnType<typeof itemSchemaFor>>;
export type ItemValues = z.output<ReturnType<typeof itemSchemaFor>>;

export const itemDefaults = (item: Item | null): ItemForm => ({
  date: item ? (item.date ?? "") : today(),
  amountYen: String(item?.amountYen ?? ""),
  categoryId: item?.categoryId ?? null,
  purpose: item?.purpose ?? "",
  attendees: item?.attendees ?? "",
  paidBy: item?.paidBy ?? "employee",
});

/** A date or amount that was left alone is not sent, so that it goes on following the receipt. */
export const itemBody = ({ date, amountYen, ...details }: ItemValues, item: Item | null) => ({
  ...details,
  ...(date !== null && date !== item?.date && { date }),
  ...(amountYen !== null && amountYen !== item?.amountYen && { amountYen }),
});
