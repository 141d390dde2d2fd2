export { ExportScreen as default } from "@expense/common/exports/ExportScreen";
