export { PhoneReceiptsScreen as default } from "@expense/phone/capture/intake-screens";
