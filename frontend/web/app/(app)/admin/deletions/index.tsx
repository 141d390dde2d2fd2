export { RequestsScreen as default } from "@expense/common/deletion/admin/RequestsScreen";
