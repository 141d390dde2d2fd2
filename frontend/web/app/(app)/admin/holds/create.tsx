export { NewHoldScreen as default } from "@expense/common/deletion/holds/NewHoldScreen";
