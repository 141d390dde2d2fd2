export { ApprovalsScreen as default } from "@expense/common/approvals/ApprovalsScreen";
