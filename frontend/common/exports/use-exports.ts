import { exportsApi, type Export } from "@expense/domain/api/exports";
import { exportFileName } from "@expense/domain/exports";
import { useLocalSearchParams } from "expo-router";

import { download } from "@expense/common/api/files";
import { useAction, useApiQuery, usePagedQuery } from "@expense/common/api/hooks";

const POLL_MS = 1000;

const whileQueued = (jobs: (Export | undefined)[]) => jobs.some((job) => job?.state === "queued") && POLL_MS;

export const useExports = () => usePagedQuery(exportsApi.list, {}, { refetchInterval: whileQueued });

export function useExport() {
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  return {
    query: useApiQuery(exportsApi.get, { params }, { refetchInterval: ({ state }) => whileQueued([state.data]) }),
    save: useAction((job: Export) => download(exportsApi.file, { params }, exportFileName(job))),
  };
}
