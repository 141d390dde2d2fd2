export { HoldsScreen as default } from "@expense/common/deletion/holds/HoldsScreen";
