export { WebLayout as default } from "@expense/web/navigation/WebLayout";
