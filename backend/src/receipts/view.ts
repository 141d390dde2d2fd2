import type { Receipt } from "@expense/domain/api/receipts";
import { bestValues, isDiscardable } from "@expense/domain/receipts";

import type { ShownReceipt } from "./repository";

export const receiptView = ({ receipt, image, item, claim, duplicate, suggestedCategoryId }: ShownReceipt): Receipt =>
  // Several times quicker than a spread on rows this wide.
  Object.assign(
    {
      image,
      imageKey: image?.key ?? null,
      best: bestValues(receipt),
      duplicate,
      discardable: isDiscardable(receipt),
      suggestedCategoryId,
      item: item && { claimStatus: claim?.status ?? null, ...item },
    },
    receipt,
  );
