import type { CardSource } from "@expense/domain/api/cards";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileUp from "lucide-react-native/icons/file-up";
import Link from "lucide-react-native/icons/link";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { View } from "react-native";

import { SOURCE_ICONS } from "@expense/common/cards/source-icons";
import { Button, ButtonRow } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { Icon } from "@expense/common/components/Icon";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Notice } from "@expense/common/components/Notice";
import { Pill } from "@expense/common/components/Pill";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useFormat } from "@expense/common/i18n/format";

import { importPath } from "./link-source";
import { useSourceStrings } from "./strings";
import { useSourceActions } from "./use-source-actions";

const STATE_TONES = { active: "success", expired: "warning", unlinked: "neutral" } as const;

export function SourceCard({ source }: { source: CardSource }) {
  const t = useSourceStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { sync, relink, unlink, remove } = useSourceActions(source);
  const { label, type, state, method, paidBy, lastSyncAt, syncProblem } = source;
  const lastUpdate = method === "consent" ? t.lastSync : t.lastImport;
  return (
    <View role="group" aria-label={label} className="px-4 py-1.5">
      <Card>
        <ListRow
          icon={SOURCE_ICONS[type]}
          title={label}
          subtitle={lastSyncAt ? lastUpdate(format.instant(lastSyncAt)) : t.nothingYet}
          trailing={!!lastSyncAt && <Icon icon={ChevronRight} />}
          onPress={lastSyncAt ? () => router.dismissTo("/card-lines") : undefined}
          className="p-0"
        >
          <Pill label={t.states[state]} tone={STATE_TONES[state]} />
          <Pill label={t.methods[method]} />
          {paidBy === "company" && <Pill label={t.companyCard} tone="info" />}
        </ListRow>
        {state === "expired" && <Notice tone="warning" message={t.expired} />}
        {syncProblem && <Notice tone="warning" message={t.problems[syncProblem]} />}
        <ButtonRow>
          {state === "unlinked" ? (
            <Button variant="text" destructive label={common.delete} onPress={remove.mutate} />
          ) : (
            <Button variant="text" label={t.unlink} onPress={unlink.mutate} />
          )}
          {state !== "active" && (
            <Button icon={Link} label={t.relink} busy={relink.isPending} onPress={relink.mutate} />
          )}
          {state === "active" && method === "consent" && (
            <Button variant="tonal" icon={RefreshCw} label={t.sync} busy={sync.isPending} onPress={sync.mutate} />
          )}
          {state === "active" && method === "file" && (
            <Button variant="tonal" icon={FileUp} label={t.import} onPress={() => router.push(importPath(source))} />
          )}
        </ButtonRow>
      </Card>
    </View>
  );
}
