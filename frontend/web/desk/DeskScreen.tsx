import { Button } from "@expense/common/components/Button";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState, Loaded } from "@expense/common/components/states";
import Inbox from "lucide-react-native/icons/inbox";
import { useState } from "react";

import { Figures } from "./Figures";
import { useDeskStrings } from "./strings";
import { useQueue } from "./use-queue";
import { Workbench } from "./Workbench";

export function DeskScreen() {
  const t = useDeskStrings();
  const queue = useQueue();
  const [outcome, setOutcome] = useState<string>();
  const { current, skippedCount } = queue;
  return (
    <Screen
      title={t.title}
      width="full"
      scroll={false}
      // In place of a toast, which would cover the next receipt.
      actions={
        <p
          role="status"
          className="max-w-md truncate rounded-full bg-success-container px-3 py-1.5 text-sm text-on-success-container empty:invisible"
        >
          {outcome}
        </p>
      }
    >
      <div className="min-h-14 px-4 pb-3">
        <Figures />
      </div>
      {current ? (
        <Workbench
          receipt={current}
          isLost={queue.isLost}
          onSkip={() => queue.skip(current.id)}
          onDone={(done) => {
            setOutcome(done);
            queue.finish(current.id);
          }}
        />
      ) : (
        <Loaded
          query={{ data: (queue.isEmpty && !queue.error) || undefined, error: queue.error, refetch: queue.retry }}
        >
          {() => (
            <EmptyState icon={Inbox} title={t.emptyTitle} message={t.emptyMessage}>
              {skippedCount > 0 && (
                <Button variant="tonal" label={t.showSkipped(skippedCount)} onPress={queue.showSkipped} />
              )}
            </EmptyState>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
