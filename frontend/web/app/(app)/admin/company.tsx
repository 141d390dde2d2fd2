export { CompanyScreen as default } from "@expense/common/admin/company/CompanyScreen";
