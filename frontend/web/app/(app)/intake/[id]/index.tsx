export { BatchScreen as default } from "@expense/web/intake/BatchScreen";
