import type { Preferences } from "@/model";
import { buildEntry, type CatalogueEntry } from "@/test/catalogue/builders";
import type { Harness, HarnessOptions } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

// The harness starts on Friday 8 January 2027 at noon in New York.
export const LAST_WEEK = "2027-01-02T01:00Z";
export const TONIGHT = "2027-01-09T01:00Z";
export const TWO_AM = "2027-01-09T07:00Z";
export const NEXT_WEEK = "2027-01-16T01:00Z";
export const TONIGHT_ALERT =
  "2027-01-09T00:45Z Harbour Lights S1E1 airs at 20:00";

/** Show 1, whose episode N has the id 100 + N and the fields of `overrides[N - 1]`. */
export function buildHarbourLights(
  airTimes: (string | number | null)[],
  overrides: object[] = [],
): CatalogueEntry {
  const { show, episodes } = buildEntry(1, "Harbour Lights", airTimes);
  return {
    show,
    episodes: episodes.map((item, index) => ({ ...item, ...overrides[index] })),
  };
}

/** Starts a harness with every entry starred and an empty request log. */
export async function startLibrary(
  entries = [buildHarbourLights([TONIGHT])],
  options: HarnessOptions = {},
) {
  const harness = await startHarness({ ...options, entries });
  await harness.starShows(...entries.map(({ show }) => show.id));
  harness.server.requests = [];
  return harness;
}

/** Moves the clock, and returns the text of each alert shown on the way. */
export function advanceClock(harness: Harness, isoTime: string) {
  harness.setNow(isoTime);
  const alerts = harness.scheduler.deliverDueAlerts(harness.device.now);
  return alerts.map(({ text }) => text);
}

export function changeSettings(
  harness: Harness,
  changes: Partial<Preferences>,
) {
  return harness.services.settings.changePreferences(changes);
}

export function publishAndRefresh(harness: Harness, entry: CatalogueEntry) {
  harness.server.publishEntry(entry);
  return harness.services.refresh.refreshLibrary();
}

export function markEpisode(harness: Harness, episodeId: number) {
  return harness.services.watch.markWatched({ kind: "episode", episodeId });
}

/** 20:00 in New York on each of `dayCount` winter days, from tonight. */
export function listNightlyAirTimes(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    Date.UTC(2027, 0, 9 + index, 1),
  );
}
