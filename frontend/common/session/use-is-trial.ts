import { systemApi } from "@expense/domain/api/system";

import { useApiQuery } from "@expense/common/api/hooks";

export const useIsTrial = () => useApiQuery(systemApi.health, {}, { staleTime: Infinity }).data?.trial === true;
