export { NewRequestScreen as default } from "@expense/common/deletion/admin/NewRequestScreen";
