export { PaperCheckScreen as default } from "@expense/web/intake/PaperCheckScreen";
