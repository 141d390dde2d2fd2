export { UnclaimedScreen as default } from "@expense/common/items/UnclaimedScreen";
