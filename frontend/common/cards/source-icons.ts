import type { SourceType } from "@expense/domain/cards/catalogue";
import CreditCard from "lucide-react-native/icons/credit-card";
import Landmark from "lucide-react-native/icons/landmark";
import TrainFront from "lucide-react-native/icons/train-front";
import Wallet from "lucide-react-native/icons/wallet";

import type { Glyph } from "@expense/common/components/Icon";

export const SOURCE_ICONS: Record<SourceType, Glyph> = {
  credit: CreditCard,
  ic: TrainFront,
  bank: Landmark,
  other: Wallet,
};
