export { unstable_settings, StackLayout as default } from "@expense/phone/navigation/StackLayout";
