export { AdminScreen as default } from "@expense/common/admin/AdminScreen";
