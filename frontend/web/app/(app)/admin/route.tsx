export { RouteScreen as default } from "@expense/common/admin/company/RouteScreen";
