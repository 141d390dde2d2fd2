import type { Category } from "@expense/domain/api/company";
import { useLocalSearchParams } from "expo-router";

import { SwitchField } from "@expense/common/components/fields/SwitchField";
import { LoadedScreen } from "@expense/common/components/Screen";
import { FormScreen } from "@expense/common/forms/FormScreen";

import { CategoryFields } from "./CategoryFields";
import { useCategoryStrings } from "./strings";
import { useCategory, useCategoryEdit } from "./use-categories";

function CategoryForm({ category }: { category: Category }) {
  const t = useCategoryStrings();
  const editing = useCategoryEdit(category);
  return (
    <FormScreen title={t.edit} actions={editing}>
      <CategoryFields control={editing.form.control} />
      <SwitchField control={editing.form.control} name="active" label={t.active} hint={t.activeHint} />
    </FormScreen>
  );
}

export function CategoryScreen() {
  const t = useCategoryStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t.edit} query={useCategory(id)}>
      {(category) => <CategoryForm key={category.id} category={category} />}
    </LoadedScreen>
  );
}
