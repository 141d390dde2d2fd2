import { consentSweepJob } from "./consent/linking";
import { revocationJob } from "./consent/revocation";
import { scheduledSyncJob, sourceSyncJob } from "./consent/sync";

export const cardJobs = [scheduledSyncJob, sourceSyncJob, revocationJob, consentSweepJob];
