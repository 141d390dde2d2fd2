export { ReceiptScreen as default } from "@expense/common/receipts/detail/ReceiptScreen";
