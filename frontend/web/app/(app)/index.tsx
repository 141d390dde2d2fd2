export { WebHomeScreen as default } from "@expense/web/drop-in/intake-screens";
