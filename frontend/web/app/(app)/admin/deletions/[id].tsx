export { RequestScreen as default } from "@expense/common/deletion/admin/RequestScreen";
