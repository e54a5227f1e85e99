import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import type { Resource } from "@/api/resources";
import { MINUTE_MS } from "@/lib/japan-time";
import { useSessionStore } from "@/stores/session";

type StoredQuery = PersistedClient["clientState"]["queries"][number];

const STORAGE_KEY_PREFIX = "sorosoro.cache.";
// Change this when a stored response gains a field that screens rely on. The cache is then fetched again.
const CACHE_FORMAT_VERSION = "1";
const MAX_AGE_MS = 30 * 24 * 60 * MINUTE_MS;
const MAX_PAGE_COUNT = 3;
// Android cannot read a value over 2 MB, and a Japanese character takes 3 bytes.
const MAX_CHARACTER_COUNT = 650_000;

/** How many of each resource's latest queries are stored, in order of priority. Other resources are not stored. */
const STORED_QUERY_COUNTS: Partial<Record<Resource, number>> = {
  profile: 1,
  ticket: 5,
  history: 5,
  favorites: 1,
  search: 3,
  reservation: 20,
  order: 10,
  coupons: 8,
  facility: 20,
  areas: 5,
};

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Keeps the first pages, and drops the last error, whose request holds the access token. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: trimmedData, status: "success", error: null, fetchFailureReason: null },
  };
}

export function serializeCache(cache: PersistedClient): string {
  const latestQueries = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const candidates = Object.entries(STORED_QUERY_COUNTS).flatMap(([resource, count]) =>
    latestQueries.filter(({ queryKey }) => queryKey[0] === resource).slice(0, count),
  );
  const queries = [];
  let characterCount = 0;
  for (const query of candidates.map(trimQuery)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

function getStorageKey(): string {
  return STORAGE_KEY_PREFIX + (useSessionStore.getState().session?.userId ?? "guest");
}

async function removeOtherCaches() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX) && key !== getStorageKey()));
}

/** Stores the query cache of the current session generation, under the key of its account. */
export function createPersistOptions(): Omit<PersistQueryClientOptions, "queryClient"> {
  const { generation } = useSessionStore.getState();

  const storage = {
    async getItem() {
      await removeOtherCaches();
      return AsyncStorage.getItem(getStorageKey());
    },
    async setItem(_key: string, value: string) {
      // Writes are throttled, so one can arrive after its session has ended.
      if (useSessionStore.getState().generation === generation) await AsyncStorage.setItem(getStorageKey(), value);
    },
    removeItem: () => AsyncStorage.removeItem(getStorageKey()),
  };

  return {
    persister: createAsyncStoragePersister({ storage, serialize: serializeCache }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    // The default would drop a query after one failed refetch.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
