import { showFailure, showProblem, showSuccess } from "@expense/common/components/toast";
import { useMe } from "@expense/common/session/store";
import { useEffect } from "react";

import { enqueue } from "../queue/enqueue";
import { runQueue } from "../queue/runner";
import { takeInterruptedPick } from "./pickers";
import { useCaptureStrings } from "./strings";

async function recoverPick(userId: string) {
  const interrupted = await takeInterruptedPick(userId);
  if (!interrupted) return;
  const t = useCaptureStrings.now();
  for (const picked of interrupted.picked) await enqueue(userId, picked, interrupted.retakeOf);
  if (interrupted.picked.length > 0) showSuccess(t.pickRecovered);
  else if (interrupted.source === "systemCamera") showProblem(t.pickLost);
}

/** Keeps the signed-in person's photos moving, whichever screen is open. */
export function QueueRunner() {
  const { id } = useMe();
  useEffect(() => {
    recoverPick(id).catch(showFailure);
    return runQueue(id);
  }, [id]);
  return null;
}
