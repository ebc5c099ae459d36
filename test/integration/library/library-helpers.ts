import { DAY_MS } from "@/constants/durations";
import type { ShowFilter, TimeOverride } from "@/model";
import { buildEntry, type CatalogueEntry } from "@/test/catalogue/builders";
import type { Harness, HarnessOptions } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

/** The harness's default: Friday 8 January, 12:00 in New York. */
export const NOW = Date.parse("2027-01-08T17:00Z");

/** Above the length of every list in these tests. */
export const ROW_LIMIT = 10_000;

export function addDaysToNow(dayCount: number) {
  return NOW + dayCount * DAY_MS;
}

export function createShift(days: number, hours = 0): TimeOverride {
  return { kind: "shift", days, hours, timeZone: "America/New_York" };
}

/** Shows 1 to `showCount`, each with an episode at every offset from `NOW`. */
export function buildEntries(showCount: number, dayOffsets: number[] = []) {
  return Array.from({ length: showCount }, (_, index) =>
    buildEntry(index + 1, `Show ${index + 1}`, dayOffsets.map(addDaysToNow)),
  );
}

export async function startWithStarredShows(
  entries: CatalogueEntry[],
  options: HarnessOptions = {},
) {
  const harness = await startHarness({ ...options, entries });
  await harness.starShows(...entries.map(({ show }) => show.id));
  return harness;
}

export async function starShow(
  { adapters, services }: Harness,
  showId: number,
) {
  return services.stars.starShow(
    await adapters.catalogue.fetchShow(showId, "interactive"),
  );
}

export async function markEpisodes(
  { services }: Harness,
  ...episodeIds: number[]
) {
  for (const episodeId of episodeIds)
    await services.watch.markWatched({ kind: "episode", episodeId });
}

export function listShows(
  { services }: Harness,
  filter: Partial<ShowFilter> = {},
) {
  return services.library.listShows(
    { text: "", onlyUnwatched: false, ...filter },
    ROW_LIMIT,
  );
}

export async function listShowIds(
  harness: Harness,
  filter?: Partial<ShowFilter>,
) {
  return (await listShows(harness, filter)).map(({ showId }) => showId);
}

export async function findShow({ services }: Harness, showId: number) {
  return (await services.library.findShowDetail(showId))?.show;
}

export async function listUpcomingIds({ services }: Harness) {
  return (await services.library.listUpcoming(ROW_LIMIT)).map(({ id }) => id);
}

export async function listToWatchIds({ services }: Harness) {
  const groups = await services.library.listToWatch(ROW_LIMIT, () => ROW_LIMIT);
  return groups.flatMap(({ episodes }) => episodes.map(({ id }) => id));
}

export function listMarks({
  sqlite,
}: Harness): { episodeId: number; watchedAt: number }[] {
  return sqlite.selectRows(
    "SELECT episodeId, watchedAt FROM watch_mark ORDER BY episodeId",
  );
}

export function listMarkedIds(harness: Harness) {
  return listMarks(harness).map(({ episodeId }) => episodeId);
}

/** Makes every matching SQL statement throw, until the returned function is called. */
export function failStatements({ sqlite }: Harness, pattern: RegExp) {
  sqlite.interceptStatement = (statement) => {
    if (pattern.test(statement)) throw new Error("disk is full");
  };
  return () => void (sqlite.interceptStatement = () => undefined);
}

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  let reject!: (error: Error) => void;
  const promise = new Promise<Value>((onResolve, onReject) => {
    resolve = onResolve;
    reject = onReject;
  });
  return { promise, resolve, reject };
}
