import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { failureMessage, isRefusal } from "@expense/common/api/errors";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useColors } from "@expense/common/theme/theme";

import { Button } from "./Button";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";

export type Emptiness = { icon: Glyph; title: string; message?: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Emptiness) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-surface-container">
        <Icon icon={icon} color="primary" size={44} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text variant="caption" className="max-w-sm text-center">
          {message}
        </Text>
      )}
      {!!children && <View className="mt-3 gap-3">{children}</View>}
    </View>
  );
}

export function LoadingState() {
  const t = useCommonStrings();
  return <ActivityIndicator aria-label={t.loading} size="large" color={useColors().primary} style={{ padding: 48 }} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const t = useCommonStrings();
  return (
    <EmptyState icon={isRefusal(error) ? SearchX : CloudOff} title={t.couldNotLoad} message={failureMessage(error)}>
      <Button variant="tonal" label={t.retry} onPress={onRetry} />
    </EmptyState>
  );
}

type LoadedProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Draws a query's data. What was loaded stays through an outage, but not once the server refuses it. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>) {
  if (data !== undefined && !isRefusal(error)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
