export { BankScreen as default } from "@expense/common/bank/BankScreen";
