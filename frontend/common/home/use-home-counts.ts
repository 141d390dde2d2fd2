import { meApi } from "@expense/domain/api/me";
import { EMPLOYEES, hasRole } from "@expense/domain/roles";

import { useApiQuery } from "@expense/common/api/hooks";
import { useMe } from "@expense/common/session/store";

const POLL_MS = 30_000;

export const useHomeCounts = () =>
  useApiQuery(meApi.home, {}, { enabled: hasRole(useMe().role, EMPLOYEES), refetchInterval: POLL_MS });
