import { cardConsentsApi, type ConsentAnswer } from "@expense/domain/api/cards";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { call } from "@expense/common/api/call";
import { reloadData } from "@expense/common/api/query-client";
import { showSuccess } from "@expense/common/components/toast";

import { useSourceStrings } from "./strings";

export const backToSources = () => router.dismissTo("/sources");

export function useConsentAnswer() {
  const { state, code, error } = useLocalSearchParams<ConsentAnswer>();
  // An answer works once. As a query that never goes stale, it is sent once however often the screen is drawn.
  const linking = useQuery({
    queryKey: ["consent", state],
    queryFn: () => call(cardConsentsApi.finish, { body: { state, code, error } }),
    staleTime: "static",
    retry: false,
  });
  const label = linking.data?.label;
  useEffect(() => {
    if (label === undefined) return;
    showSuccess(useSourceStrings.now().linked(label));
    void reloadData();
    backToSources();
  }, [label]);
  return { failure: linking.error };
}
