export { CaptureScreen as default } from "@expense/phone/capture/CaptureScreen";
