export { BankFormScreen as default } from "@expense/common/bank/BankFormScreen";
