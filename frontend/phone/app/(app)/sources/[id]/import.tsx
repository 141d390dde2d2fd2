export { ImportScreen as default } from "@expense/common/cards/sources/ImportScreen";
