import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Every query under this key is invalidated after each change. */
export const LIBRARY_KEY = "library";

/**
 * Reads stored data; undefined until the first read ends. A covered screen does
 * not read until it is shown again, and a failed read reaches the error screen.
 */
export function useLibraryQuery<Data>(
  key: unknown[],
  readData: () => Promise<Data>,
): Data | undefined {
  const isFocused = useIsFocused();
  return useQuery<Data>({
    queryKey: [LIBRARY_KEY, ...key],
    queryFn: readData,
    subscribed: isFocused,
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}

export type PagedList<Item> = { items: Item[] | undefined; loadMore(): void };

/** Grows one query's limit, so that the list is always one consistent read. */
export function usePagedQuery<Item>(
  key: unknown[],
  pageSize: number,
  readItems: (limit: number) => Promise<Item[]>,
): PagedList<Item> {
  const [limit, setLimit] = useState(pageSize);
  const items = useLibraryQuery([...key, limit], () => readItems(limit));

  function loadMore(): void {
    if (items?.length === limit) setLimit(limit + pageSize);
  }

  return { items, loadMore };
}
