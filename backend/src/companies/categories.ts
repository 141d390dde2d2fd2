import type { Category, CategoryInput } from "@expense/domain/api/company";
import { found, Refusal } from "@expense/domain/errors";
import { MAX_CATEGORIES } from "@expense/domain/limits";

import type { Change } from "../audit/change";
import { categoryRows, listCategories } from "./repository";

const comparable = (name: string) => name.normalize("NFKC").toLowerCase();

function checkNameFree(others: Category[], name: string) {
  if (others.some((other) => comparable(other.name) === comparable(name))) {
    throw Refusal.ofField("name", "category_exists");
  }
}

export async function createCategory(change: Change, input: CategoryInput) {
  const all = await listCategories(change.tx, change);
  if (all.length >= MAX_CATEGORIES) throw new Refusal("too_many_categories");
  checkNameFree(all, input.name);
  return categoryRows.insert(change, input);
}

export async function updateCategory(change: Change, id: string, patch: Partial<CategoryInput>) {
  const all = await listCategories(change.tx, change);
  const category = found(all.find((one) => one.id === id));
  const others = all.filter((one) => one !== category);
  if (patch.name) checkNameFree(others, patch.name);
  return categoryRows.update(change, category, "edited", patch);
}
