export { CardLineScreen as default } from "@expense/common/cards/lines/CardLineScreen";
