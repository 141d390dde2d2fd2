import { Button } from "@expense/common/components/Button";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState, Loaded } from "@expense/common/components/states";
import Inbox from "lucide-react-native/icons/inbox";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { Figures } from "./Figures";
import { useDeskStrings } from "./strings";
import { useQueue } from "./use-queue";
import { Workbench } from "./Workbench";

const ROOM_FOR_FIGURES = 1240;

export function DeskScreen() {
  const t = useDeskStrings();
  const isWide = useWindowDimensions().width >= ROOM_FOR_FIGURES;
  const queue = useQueue();
  const [outcome, setOutcome] = useState<string>();
  const { current, skippedCount } = queue;
  // In place of a toast, which would cover the next receipt.
  const status = (
    <p
      role="status"
      className="ml-auto truncate rounded-full bg-success-container px-3 py-1 text-sm text-on-success-container empty:invisible"
    >
      {outcome}
    </p>
  );
  return (
    <Screen title={t.title} width="full" scroll={false} actions={isWide && <Figures />}>
      {!isWide && (
        <div className="px-4 pb-3">
          <Figures />
        </div>
      )}
      {current ? (
        <Workbench
          receipt={current}
          status={status}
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
              {status}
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
