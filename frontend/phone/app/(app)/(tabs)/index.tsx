export { PhoneHomeScreen as default } from "@expense/phone/capture/intake-screens";
