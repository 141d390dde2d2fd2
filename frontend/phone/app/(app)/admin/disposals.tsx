export { DisposalsScreen as default } from "@expense/common/deletion/admin/DisposalsScreen";
