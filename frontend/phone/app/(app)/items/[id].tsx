export { ItemScreen as default } from "@expense/common/items/ItemScreen";
