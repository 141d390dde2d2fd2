import { claimsApi } from "@expense/domain/api/claims";
import { itemsApi } from "@expense/domain/api/items";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { call } from "@expense/common/api/call";
import { showProblem } from "@expense/common/components/toast";
import { useCreateForm } from "@expense/common/forms/use-record-form";

import { itemBody, itemDefaults, itemSchemaFor, type ItemValues } from "./item-form";
import { useItemStrings } from "./strings";

async function addToClaim(id: string, itemId: string) {
  const { items, version } = await call(claimsApi.get, { params: { id } });
  await call(claimsApi.update, {
    params: { id },
    body: { itemIds: [...items.map((item) => item.id), itemId], version },
  });
}

// After the form has said "Saved", which would replace it.
const tell = () => setTimeout(() => showProblem(useItemStrings.now().notAdded));

export function useItemCreate() {
  const { claimId } = useLocalSearchParams<{ claimId?: string }>();
  // Kept until a reply comes, so that saving again after a lost one does not add the expense twice.
  const [id, setId] = useState(randomUUID);
  async function create(values: ItemValues) {
    const item = await call(itemsApi.create, { body: { ...itemBody(values, null), id } });
    setId(randomUUID());
    // The expense is saved either way: it waits among the unclaimed, and trying the form again would add it twice.
    if (claimId) await addToClaim(claimId, item.id).catch(tell);
  }
  // A run of fares shares its day and category.
  return useCreateForm(itemSchemaFor(null), itemDefaults(null), create, ["date", "categoryId", "paidBy"]);
}
