export { PhoneAlertSettingsScreen as default } from "@expense/phone/alerts/PhoneAlertSettingsScreen";
