export { VerifyScreen as default } from "@expense/common/verify/VerifyScreen";
