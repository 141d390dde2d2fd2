import type { Page } from "@expense/domain/api/endpoint";
import type { Evidence } from "@expense/domain/api/evidence";
import { tokyoDay } from "@expense/domain/dates";
import { isLateEntry } from "@expense/domain/late-entry";
import { bestValues } from "@expense/domain/receipts";

import type { Employee } from "../actor";
import { recordViews } from "../audit/views";
import type { Context } from "../context";
import { mapPage } from "../database/paging";
import type { LoadedEvidence } from "./repository";

function evidenceView({ receipt, owner, enteredAt }: LoadedEvidence): Evidence {
  const best = bestValues(receipt);
  const enteredOn = tokyoDay(enteredAt);
  return {
    ...receipt,
    best,
    owner,
    enteredOn,
    lateEntry: isLateEntry({ kind: receipt.kind, date: best.date, enteredOn }),
  };
}

export async function showEvidence(context: Context, admin: Employee, page: Page<LoadedEvidence>) {
  await recordViews(
    context,
    admin,
    "receipt",
    page.items.map(({ receipt }) => receipt),
  );
  return mapPage(page, evidenceView);
}
