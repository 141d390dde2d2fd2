import type { Wording } from "@expense/domain/language";
import Archive from "lucide-react-native/icons/archive";
import Banknote from "lucide-react-native/icons/banknote";
import Building from "lucide-react-native/icons/building";
import FileDown from "lucide-react-native/icons/file-down";
import Gavel from "lucide-react-native/icons/gavel";
import Route from "lucide-react-native/icons/route";
import Search from "lucide-react-native/icons/search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Shredder from "lucide-react-native/icons/shredder";
import Tags from "lucide-react-native/icons/tags";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import UsersRound from "lucide-react-native/icons/users-round";

import type { Glyph } from "@expense/common/components/Icon";

type Section = { title: Wording; entries: { path: string; icon: Glyph; label: Wording }[] };

// prettier-ignore
export const ADMIN_MENU: Section[] = [
  {
    title: { en: "Books", ja: "経理" },
    entries: [
      { path: "/admin/originals", icon: Archive, label: { en: "Originals", ja: "原本" } },
      { path: "/admin/exports", icon: FileDown, label: { en: "Export", ja: "会計データ出力" } },
      { path: "/admin/reimbursements", icon: Banknote, label: { en: "Reimbursement", ja: "支払い" } },
      { path: "/admin/evidence", icon: Search, label: { en: "Search receipts", ja: "領収書の検索" } },
      { path: "/admin/verify", icon: ShieldCheck, label: { en: "Verify", ja: "改ざんの検証" } },
    ],
  },
  {
    title: { en: "Company", ja: "会社" },
    entries: [
      { path: "/admin/users", icon: UsersRound, label: { en: "Users and roles", ja: "ユーザーと役割" } },
      { path: "/admin/route", icon: Route, label: { en: "Approval route", ja: "承認ルート" } },
      { path: "/admin/categories", icon: Tags, label: { en: "Categories", ja: "経費科目" } },
      { path: "/admin/company", icon: Building, label: { en: "Company settings", ja: "会社の設定" } },
    ],
  },
  {
    title: { en: "Personal data", ja: "個人データ" },
    entries: [
      { path: "/admin/deletions", icon: UserRoundX, label: { en: "Deletion requests", ja: "削除依頼" } },
      { path: "/admin/holds", icon: Gavel, label: { en: "Legal holds", ja: "保全措置" } },
      { path: "/admin/disposals", icon: Shredder, label: { en: "Paper to dispose of", ja: "廃棄する原本" } },
    ],
  },
];
