import type { Verification } from "@expense/domain/api/evidence";
import { FINDINGS } from "@expense/domain/findings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { Card, Fact } from "@expense/common/components/Card";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState, Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

import { useVerifyStrings } from "./strings";
import { useVerification } from "./use-verification";

function Outcome({ run: { state, findingCount } }: { run: Verification }) {
  const t = useVerifyStrings();
  if (state === "running") return <Notice title={t.running} message={t.runningHint} />;
  if (state === "failed") return <Notice tone="error" title={t.failed} message={t.failedHint} />;
  if (findingCount > 0) return <Notice tone="error" title={t.broken(findingCount)} message={t.brokenHint} />;
  return <Notice tone="success" title={t.intact} />;
}

function Report({ run }: { run: Verification }) {
  const t = useVerifyStrings();
  const format = useFormat();
  const language = useLanguage();
  const unlisted = run.findingCount - run.findings.length;
  return (
    <>
      <View aria-live="polite">
        <Outcome run={run} />
      </View>
      <Card>
        <Fact label={t.startedAt}>{format.instant(run.startedAt)}</Fact>
        {(["entries", "files", "heads"] as const).map((count) => (
          <Fact key={count} label={t[count]}>
            {run[count].toLocaleString("en-US")}
          </Fact>
        ))}
      </Card>
      {run.findings.map(({ kind, subject }, index) => (
        <View key={index} className="border-l-4 border-error pl-3">
          <Text variant="strong">{FINDINGS[kind][language]}</Text>
          <Text variant="caption" selectable>
            {subject}
          </Text>
        </View>
      ))}
      {unlisted > 0 && <Text variant="caption">{t.more(unlisted)}</Text>}
    </>
  );
}

export function VerifyScreen() {
  const t = useVerifyStrings();
  const { latest, start, busy } = useVerification();
  return (
    <Screen title={t.title} footer={<Button icon={ShieldCheck} label={t.start} busy={busy} onPress={start} />}>
      <Text variant="caption">{t.about}</Text>
      <Loaded query={latest}>
        {(run) => (run ? <Report run={run} /> : <EmptyState icon={ShieldCheck} title={t.never} />)}
      </Loaded>
    </Screen>
  );
}
