import { useHomeCounts } from "@expense/common/home/use-home-counts";
import { useLanguage } from "@expense/common/i18n/language";
import { useMe } from "@expense/common/session/store";

import { destinationsOf } from "./destinations";

/** Where the signed-in person can go, in their language and with what waits there. */
export function useDestinations() {
  const language = useLanguage();
  const counts = useHomeCounts().data;
  return destinationsOf(useMe().role).map(({ label, badge, ...destination }) => ({
    ...destination,
    label: label[language],
    count: badge && counts?.[badge],
  }));
}
