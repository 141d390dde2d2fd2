export { CategoriesScreen as default } from "@expense/common/admin/categories/CategoriesScreen";
