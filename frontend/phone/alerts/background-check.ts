// Imported by the entry file: the system may start the app for this task alone, with no screen drawn.
import { restoreLanguage } from "@expense/common/i18n/language";
import { restoreSession } from "@expense/common/session/session";
import { currentUser, useSession } from "@expense/common/session/store";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { forgetAlerts, raiseAlerts, wantsAlerts } from "./raise-alerts";

const TASK = "check-inbox";
/** The shortest that the systems allow. */
const MINUTES_BETWEEN = 15;

defineTask(TASK, async () => {
  try {
    if (!currentUser()) await Promise.all([restoreLanguage(), restoreSession()]);
    await raiseAlerts();
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

export const startBackgroundCheck = () => registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN });

// Here and not in a screen, since a session can also end in the background.
useSession.subscribe(({ user }, { user: before }) => {
  const stopped = wantsAlerts(before) && !(wantsAlerts(user) && user.id === before.id);
  if (stopped) void Promise.allSettled([forgetAlerts(), unregisterTaskAsync(TASK)]);
});
