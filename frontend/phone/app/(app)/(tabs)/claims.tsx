export { ClaimsScreen as default } from "@expense/common/claims/ClaimsScreen";
