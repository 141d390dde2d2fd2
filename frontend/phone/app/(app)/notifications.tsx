export { InboxScreen as default } from "@expense/common/notifications/InboxScreen";
