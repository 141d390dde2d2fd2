export { SourcesScreen as default } from "@expense/common/cards/sources/SourcesScreen";
