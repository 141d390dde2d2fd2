export { PhonePrivacyScreen as default } from "@expense/phone/capture/intake-screens";
