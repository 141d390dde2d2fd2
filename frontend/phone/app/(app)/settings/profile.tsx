export { ProfileScreen as default } from "@expense/common/profile/ProfileScreen";
