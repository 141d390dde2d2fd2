export { CategoryScreen as default } from "@expense/common/admin/categories/CategoryScreen";
