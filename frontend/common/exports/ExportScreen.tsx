import { errorMessage } from "@expense/domain/errors";
import { whyNoFile } from "@expense/domain/exports";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { Card, Fact, SummaryCard } from "@expense/common/components/Card";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { Loaded, LoadingState } from "@expense/common/components/states";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

import { useExportStrings } from "./strings";
import { useExport } from "./use-exports";

export function ExportScreen() {
  const t = useExportStrings();
  const format = useFormat();
  const language = useLanguage();
  const { query, save } = useExport();
  return (
    <Screen title={t.title}>
      <Loaded query={query}>
        {(job) => (
          <>
            <SummaryCard
              label={format.range(job.from, job.to)}
              figure={formatYen(job.totalYen)}
              note={t.counts(job.claimCount, job.itemCount)}
            />
            <Card>
              <Fact label={t.format}>{t.formats[job.format]}</Fact>
              <Fact label={t.exportedAt}>{format.instant(job.createdAt)}</Fact>
            </Card>
            {job.state === "queued" && (
              <>
                <Notice title={t.states.queued} message={t.queuedHint} />
                <LoadingState />
              </>
            )}
            {job.state === "failed" && (
              <Notice tone="error" title={t.states.failed} message={errorMessage("export_failed", language)}>
                <Button label={t.create} onPress={() => router.replace("/admin/exports/create")} />
              </Notice>
            )}
            {whyNoFile(job) === "export_expired" && <Notice message={errorMessage("export_expired", language)} />}
            {whyNoFile(job) === null && (
              <ButtonRow>
                <Button
                  className="grow"
                  variant="outlined"
                  label={t.toPayments}
                  onPress={() => router.push("/admin/reimbursements")}
                />
                <Button
                  className="grow"
                  icon={Download}
                  label={t.download}
                  busy={save.isPending}
                  onPress={() => save.mutate(job)}
                />
              </ButtonRow>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
