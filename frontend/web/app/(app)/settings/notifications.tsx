export { AlertSettingsScreen as default } from "@expense/common/alerts/AlertSettingsScreen";
