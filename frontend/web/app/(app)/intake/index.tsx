export { IntakeScreen as default } from "@expense/web/intake/IntakeScreen";
