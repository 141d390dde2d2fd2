export { AlertSettingsScreen as PhoneAlertSettingsScreen } from "@expense/common/alerts/AlertSettingsScreen";
