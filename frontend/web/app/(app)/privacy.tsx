export { PrivacyScreen as default } from "@expense/common/deletion/PrivacyScreen";
