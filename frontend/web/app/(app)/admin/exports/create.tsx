export { NewExportScreen as default } from "@expense/common/exports/NewExportScreen";
