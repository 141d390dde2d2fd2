import { languageOf, LANGUAGES, type Language } from "@expense/domain/language";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";

import { storageKey } from "@expense/common/client";

type LanguageChoice = Language | "system";

const KEY = storageKey("language");

const resolve = (choice: LanguageChoice) => ({
  choice,
  language: choice === "system" ? languageOf(getLocales()[0]?.languageTag) : choice,
});

export const useLanguageStore = create(() => resolve("system"));

export const useLanguage = () => useLanguageStore((state) => state.language);

export const currentLanguage = () => useLanguageStore.getState().language;

export async function chooseLanguage(choice: LanguageChoice) {
  useLanguageStore.setState(resolve(choice));
  await AsyncStorage.setItem(KEY, choice);
}

export async function restoreLanguage() {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  useLanguageStore.setState(resolve(LANGUAGES.find((language) => language === stored) ?? "system"));
}
