export { TabsLayout as default } from "@expense/phone/navigation/TabsLayout";
