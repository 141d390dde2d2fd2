export { NewCategoryScreen as default } from "@expense/common/admin/categories/NewCategoryScreen";
