export { ConsentScreen as default } from "@expense/common/cards/sources/ConsentScreen";
