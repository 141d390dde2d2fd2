export { ItemCreateScreen as default } from "@expense/common/items/ItemCreateScreen";
