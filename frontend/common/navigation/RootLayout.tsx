import "@expense/common/forms/unsaved";
import "@expense/common/theme/styles";

import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { DefaultTheme, Slot, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { Platform, View } from "react-native";
import { PaperProvider } from "react-native-paper";

import { queryClient } from "@expense/common/api/query-client";
import { ConfirmHost } from "@expense/common/components/confirm";
import { Loaded } from "@expense/common/components/states";
import { ToastHost } from "@expense/common/components/toast";
import { InputProviders } from "@expense/common/device/input";
import { watchPresence } from "@expense/common/device/presence";
import { restoreLanguage, useLanguage } from "@expense/common/i18n/language";
import { watchErasures } from "@expense/common/session/erasure-watch";
import { restoreSession } from "@expense/common/session/session";
import { FONT_FILES } from "@expense/common/theme/fonts";
import { PAPER_THEMES, useColors, useScheme } from "@expense/common/theme/theme";

function useStartUp() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [outcome, setOutcome] = useState<{ done?: true; error?: unknown }>({});
  const start = useCallback(() => {
    setOutcome({});
    watchPresence();
    Promise.all([restoreLanguage(), restoreSession()]).then(
      () => setOutcome({ done: true }),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  useEffect(start, [start]);
  useEffect(() => outcome.done && watchErasures(), [outcome.done]);
  return { data: fontsLoaded || fontError ? outcome.done : undefined, error: outcome.error, refetch: start };
}

export function RootLayout() {
  const scheme = useScheme();
  const background = useColors().surface;
  const language = useLanguage();
  const startUp = useStartUp();
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  return (
    <InputProviders>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={PAPER_THEMES[scheme]}>
          <ThemeProvider
            value={{ ...DefaultTheme, dark: scheme === "dark", colors: { ...DefaultTheme.colors, background } }}
          >
            <View className="flex-1 justify-center bg-surface">
              <Loaded query={startUp}>{() => <Slot />}</Loaded>
            </View>
            <ConfirmHost />
            <ToastHost />
            <StatusBar style="auto" />
          </ThemeProvider>
        </PaperProvider>
      </QueryClientProvider>
    </InputProviders>
  );
}
