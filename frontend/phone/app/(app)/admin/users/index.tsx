export { UsersScreen as default } from "@expense/common/admin/users/UsersScreen";
