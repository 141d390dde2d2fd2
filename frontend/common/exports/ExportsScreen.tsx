import type { Export } from "@expense/domain/api/exports";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Plus from "lucide-react-native/icons/plus";

import { FloatingButton } from "@expense/common/components/FloatingButton";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";
import { useFormat } from "@expense/common/i18n/format";

import { useExportStrings } from "./strings";
import { useExports } from "./use-exports";

const STATE_TONES = { queued: "info", done: "success", failed: "error" } as const;

function ExportRow({ job }: { job: Export }) {
  const t = useExportStrings();
  const format = useFormat();
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={format.range(job.from, job.to)}
      subtitle={`${t.formats[job.format]} · ${format.instant(job.createdAt)}`}
      value={formatYen(job.totalYen)}
      trailing={<Pill tone={STATE_TONES[job.state]} label={t.states[job.state]} />}
      onPress={() => router.push(`/admin/exports/${job.id}`)}
    />
  );
}

export function ExportsScreen() {
  const t = useExportStrings();
  const list = useExports();
  const create = <FloatingButton icon={Plus} label={t.create} onPress={() => router.push("/admin/exports/create")} />;
  return (
    <Screen title={t.title} scroll={false} floating={create}>
      <PagedList
        list={list}
        renderRow={(job) => <ExportRow job={job} />}
        empty={{ icon: FileSpreadsheet, title: t.empty, message: t.emptyHint }}
      />
    </Screen>
  );
}
