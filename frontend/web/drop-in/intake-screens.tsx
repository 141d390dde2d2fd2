// Shared screens, with the web's drop zone in their slot.
import { HomeScreen } from "@expense/common/home/HomeScreen";
import { ReceiptsScreen } from "@expense/common/receipts/ReceiptsScreen";

import { DropZone } from "./DropZone";

export function WebHomeScreen() {
  return <HomeScreen header={<DropZone />} />;
}

export function WebReceiptsScreen() {
  return <ReceiptsScreen header={<DropZone />} />;
}
