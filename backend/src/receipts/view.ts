import type { Receipt } from "@expense/domain/api/receipts";
import { bestValues, isDiscardable } from "@expense/domain/receipts";

import type { LoadedReceipt } from "./repository";

export const receiptView = ({
  receipt,
  image,
  item,
  claim,
  duplicate,
  suggestedCategoryId,
}: LoadedReceipt): Receipt => ({
  ...receipt,
  image,
  imageKey: image?.key ?? null,
  best: bestValues(receipt),
  duplicate,
  discardable: isDiscardable(receipt),
  suggestedCategoryId,
  item: item && { ...item, claimStatus: claim?.status ?? null },
});
