export { PasskeysScreen as default } from "@expense/common/passkeys/PasskeysScreen";
