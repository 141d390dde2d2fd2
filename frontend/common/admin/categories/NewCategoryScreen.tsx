import { FormScreen } from "@expense/common/forms/FormScreen";

import { CategoryFields } from "./CategoryFields";
import { useCategoryStrings } from "./strings";
import { useNewCategory } from "./use-categories";

export function NewCategoryScreen() {
  const t = useCategoryStrings();
  const creating = useNewCategory();
  return (
    <FormScreen title={t.add} actions={creating}>
      <CategoryFields control={creating.form.control} />
    </FormScreen>
  );
}
