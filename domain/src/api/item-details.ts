import { z } from "zod";

import { idSchema, noteInput, orBlank } from "../inputs";
import { PAYERS } from "../items";

/** What only the owner knows about an expense. It is edited on an item, or through the item's receipt. */
export const itemDetailsInput = z.object({
  categoryId: idSchema.nullable(),
  purpose: noteInput,
  attendees: orBlank(noteInput),
  paidBy: z.enum(PAYERS),
});
export type ItemDetails = z.output<typeof itemDetailsInput>;
