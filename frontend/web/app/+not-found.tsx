export { NotFoundScreen as default } from "@expense/common/navigation/NotFoundScreen";
