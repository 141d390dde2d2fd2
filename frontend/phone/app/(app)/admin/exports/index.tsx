export { ExportsScreen as default } from "@expense/common/exports/ExportsScreen";
