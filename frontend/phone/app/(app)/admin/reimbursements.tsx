export { ReimbursementsScreen as default } from "@expense/common/reimbursements/ReimbursementsScreen";
