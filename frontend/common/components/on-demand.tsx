import { useQuery } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ComponentType, ReactNode } from "react";
import { ScrollView } from "react-native";

import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { defineStrings } from "@expense/common/i18n/strings";

import { Button } from "./Button";
import { EmptyState, LoadingState } from "./states";

const useStrings = defineStrings({
  en: {
    cause: "Check your connection. If the app has been updated, reload the page.",
    reload: "Reload the page",
  },
  ja: {
    cause: "通信環境を確認してください。アプリが更新された場合は、ページを再読み込みしてください。",
    reload: "ページを再読み込み",
  },
});

function NotLoaded({ onRetry }: { onRetry: () => void }) {
  const t = { ...useCommonStrings(), ...useStrings() };
  return (
    <ScrollView role="alert">
      <EmptyState icon={CloudOff} title={t.couldNotLoad} message={t.cause}>
        <Button variant="tonal" label={t.retry} onPress={onRetry} />
        <Button variant="text" label={t.reload} onPress={() => window.location.reload()} />
      </EmptyState>
    </ScrollView>
  );
}

let parts = 0;

/** For browsers: a component whose script is fetched when it is first drawn. `frame` holds its place until then. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  frame = (state: ReactNode, _props: Props) => state,
) {
  const queryKey = ["script", parts++];
  return function OnDemand(props: Props) {
    const {
      data: Part,
      isError,
      isFetching,
      refetch,
    } = useQuery({ queryKey, queryFn: load, staleTime: Infinity, gcTime: Infinity });
    if (Part) return <Part {...props} />;
    const failed = isError && !isFetching;
    return frame(failed ? <NotLoaded onRetry={() => void refetch()} /> : <LoadingState />, props);
  };
}
