import { authJobs } from "./auth/codes";
import { authRoutes } from "./auth/routes";
import { bankRoutes } from "./bank/routes";
import { cardJobs } from "./cards/jobs";
import { cardRoutes } from "./cards/routes";
import { claimRoutes } from "./claims/routes";
import { companyRoutes } from "./companies/routes";
import { deletionJobs } from "./deletion/jobs";
import { deletionRoutes } from "./deletion/routes";
import { evidenceRoutes } from "./evidence/routes";
import { exportRoutes } from "./exports/routes";
import { exportJobs } from "./exports/service";
import { homeRoutes } from "./home/routes";
import { healthRoutes } from "./http/health";
import type { Route } from "./http/route";
import { itemRoutes } from "./items/routes";
import type { JobHandler } from "./jobs/handler";
import { mailJobs } from "./mail/outbox";
import { notificationRoutes } from "./notifications/routes";
import { operatorRoutes } from "./operator/routes";
import { originalRoutes } from "./originals/routes";
import { paymentRoutes } from "./payments/routes";
import { passkeyRoutes } from "./passkeys/routes";
import { discardJobs } from "./receipts/discard";
import { readingJobs } from "./receipts/reading";
import { receiptRoutes } from "./receipts/routes";
import { userAdminRoutes } from "./users/admin-routes";
import { userRoutes } from "./users/routes";
import { chainHeadJobs } from "./verify/chain-heads";
import { verifyRoutes } from "./verify/routes";
import { verificationJobs } from "./verify/runs";

export const ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...userRoutes,
  ...bankRoutes,
  ...userAdminRoutes,
  ...companyRoutes,
  ...homeRoutes,
  ...receiptRoutes,
  ...operatorRoutes,
  ...itemRoutes,
  ...claimRoutes,
  ...originalRoutes,
  ...exportRoutes,
  ...paymentRoutes,
  ...evidenceRoutes,
  ...verifyRoutes,
  ...cardRoutes,
  ...deletionRoutes,
  ...notificationRoutes,
];

export const JOBS: JobHandler[] = [
  // One feature a line.
  ...authJobs,
  ...mailJobs,
  ...cardJobs,
  ...readingJobs,
  ...exportJobs,
  ...chainHeadJobs,
  ...verificationJobs,
  ...deletionJobs,
  ...discardJobs,
];
