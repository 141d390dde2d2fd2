// What the phone shows without a network. It has a key of its own, so it can never cost the upload queue.
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";

import { storageKey } from "@expense/common/client";

import { isRefusal } from "./errors";
import { queryClient } from "./query-client";

const SAVED_PATHS = new Set([
  "/home",
  "/categories",
  "/receipts",
  "/receipts/:id",
  "/unclaimed",
  "/claims",
  "/claims/:id",
  "/approvals",
  "/notifications",
]);
/** At three bytes a character this stays under the 2 MB that Android can read back. */
const MAX_CHARACTERS = 600_000;
const SAVE_DELAY_MS = 500;

type Entry = { key: QueryKey; data: unknown; updatedAt: number };

const keyOf = (userId: string) => storageKey("cache", userId);

const isSaved = ({ queryKey }: Query) => SAVED_PATHS.has(String(queryKey[1]));

function entryOf({ queryKey, state }: Query): Entry {
  const paged = queryKey[2] === "pages" && (state.data as InfiniteData<unknown>);
  const data = paged ? { pages: paged.pages.slice(0, 1), pageParams: [null] } : state.data;
  return { key: queryKey, data, updatedAt: state.dataUpdatedAt };
}

function newestThatFit() {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: isSaved })
    .filter(({ state }) => state.data !== undefined && !isRefusal(state.error))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const query of queries) {
    const text = JSON.stringify(entryOf(query));
    if (text.length >= room) continue;
    room -= text.length + 1;
    kept.push(text);
  }
  return `[${kept.join(",")}]`;
}

let stopSaving = () => {};

/** Restores this person's lists, and saves them from then on. */
export async function openSavedCache(userId: string) {
  let entries: Entry[];
  try {
    entries = JSON.parse((await AsyncStorage.getItem(keyOf(userId))) ?? "[]");
  } catch {
    return; // What could not be read is not written over.
  }
  for (const { key, data, updatedAt } of entries) {
    queryClient.setQueryData(key, data, { updatedAt });
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "updated" || !isSaved(query)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      // A full disk costs only the offline copy.
      AsyncStorage.setItem(keyOf(userId), newestThatFit()).catch(() => {});
    }, SAVE_DELAY_MS);
  });
  stopSaving = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export function closeCache() {
  stopSaving();
  queryClient.clear();
}

export const removeSavedCache = (userId: string) => AsyncStorage.removeItem(keyOf(userId));
