export { SettingsScreen as default } from "@expense/common/settings/SettingsScreen";
