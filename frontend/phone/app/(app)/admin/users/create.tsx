export { NewUserScreen as default } from "@expense/common/admin/users/NewUserScreen";
