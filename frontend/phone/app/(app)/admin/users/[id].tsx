export { UserScreen as default } from "@expense/common/admin/users/UserScreen";
