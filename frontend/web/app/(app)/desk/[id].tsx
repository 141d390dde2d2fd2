export { DeskReceiptScreen as default } from "@expense/web/desk/DeskReceiptScreen";
