export { ClaimCreateScreen as default } from "@expense/common/claims/ClaimCreateScreen";
