export { CatalogueScreen as default } from "@expense/common/cards/sources/CatalogueScreen";
