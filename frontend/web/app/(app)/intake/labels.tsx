export { LabelsScreen as default } from "@expense/web/intake/LabelsScreen";
