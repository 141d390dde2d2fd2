import type { Home } from "@expense/domain/api/me";
import type { Wording } from "@expense/domain/language";
import { ADMINS, DECIDERS, EMPLOYEES, hasRole, OPERATORS, ROLES, type Role } from "@expense/domain/roles";
import Bell from "lucide-react-native/icons/bell";
import Briefcase from "lucide-react-native/icons/briefcase";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import House from "lucide-react-native/icons/house";
import Keyboard from "lucide-react-native/icons/keyboard";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Settings from "lucide-react-native/icons/settings";
import Shredder from "lucide-react-native/icons/shredder";
import Stamp from "lucide-react-native/icons/stamp";
import WalletCards from "lucide-react-native/icons/wallet-cards";

import type { Glyph } from "@expense/common/components/Icon";

export type Destination = {
  path: string;
  icon: Glyph;
  label: Wording;
  roles: readonly Role[];
  /** The web's side navigation lists them all. The phone has each as a tab, as a row in Settings, or not listed. */
  phone?: "tab" | "settings";
  /** The count of Home that it shows. */
  badge?: keyof Omit<Home, "hasReceipts">;
};

// prettier-ignore
const DESTINATIONS: Destination[] = [
  { path: "/", icon: House, label: { en: "Home", ja: "ホーム" }, roles: ROLES, phone: "tab" },

  { path: "/desk", icon: Keyboard, label: { en: "Desk", ja: "入力デスク" }, roles: OPERATORS },
  { path: "/intake", icon: ScanBarcode, label: { en: "Original intake", ja: "原本の受付" }, roles: OPERATORS },
  { path: "/admin/disposals", icon: Shredder, label: { en: "Paper to dispose of", ja: "廃棄する原本" }, roles: OPERATORS },

  { path: "/receipts", icon: ReceiptText, label: { en: "Receipts", ja: "領収書" }, roles: EMPLOYEES, phone: "tab" },

  { path: "/claims", icon: FileText, label: { en: "Claims", ja: "申請" }, roles: EMPLOYEES, phone: "tab", badge: "returnedClaims" },

  { path: "/approvals", icon: Stamp, label: { en: "Approvals", ja: "承認" }, roles: DECIDERS, phone: "tab", badge: "waitingApprovals" },

  { path: "/card-lines", icon: CreditCard, label: { en: "Card lines", ja: "利用明細" }, roles: EMPLOYEES, phone: "settings" },
  { path: "/sources", icon: WalletCards, label: { en: "Linked sources", ja: "カード・口座の連携" }, roles: EMPLOYEES, phone: "settings" },

  { path: "/admin", icon: Briefcase, label: { en: "Admin", ja: "管理" }, roles: ADMINS, phone: "settings" },

  { path: "/notifications", icon: Bell, label: { en: "Notifications", ja: "お知らせ" }, roles: EMPLOYEES, badge: "unreadNotifications" },

  { path: "/settings", icon: Settings, label: { en: "Settings", ja: "設定" }, roles: ROLES, phone: "tab" },
];

export const destinationsOf = (role: Role) => DESTINATIONS.filter(({ roles }) => hasRole(role, roles));
