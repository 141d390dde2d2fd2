import { categoryInput, companyApi, type Category } from "@expense/domain/api/company";
import { Refusal } from "@expense/domain/errors";

import { call } from "@expense/common/api/call";
import { useApiQuery } from "@expense/common/api/hooks";
import { useCreateForm, useEditForm } from "@expense/common/forms/use-record-form";

export function useCategory(id: string) {
  const { data, error, refetch } = useApiQuery(companyApi.categories);
  const category = data?.items.find((one) => one.id === id);
  return { data: category, error: error ?? (data && !category ? new Refusal("not_found") : null), refetch };
}

export const useNewCategory = () =>
  useCreateForm(categoryInput, { name: "", accountCode: "", taxRate: 10 }, (body) =>
    call(companyApi.createCategory, { body }),
  );

export const useCategoryEdit = ({ id, name, accountCode, taxRate, active }: Category) =>
  useEditForm(categoryInput, { name, accountCode, taxRate, active }, (body) =>
    call(companyApi.updateCategory, { params: { id }, body }),
  );
