export { DeskScreen as default } from "@expense/web/desk/DeskScreen";
