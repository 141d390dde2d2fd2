export { ClaimScreen as default } from "@expense/common/claims/ClaimScreen";
