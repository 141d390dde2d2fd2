export { CardLinesScreen as default } from "@expense/common/cards/lines/CardLinesScreen";
