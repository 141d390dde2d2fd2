export { RootLayout as default } from "@expense/common/navigation/RootLayout";
