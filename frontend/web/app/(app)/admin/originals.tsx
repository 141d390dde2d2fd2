export { OriginalsScreen as default } from "@expense/common/originals/OriginalsScreen";
