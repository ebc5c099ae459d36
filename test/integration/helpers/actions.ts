import type { Preferences } from "@/model";
import type { CatalogueEntry } from "@/test/catalogue/builders";
import type { Harness, HarnessOptions } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

import { buildHarbourLights, TONIGHT } from "./entries";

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

/** Moves the clock, and returns the text of each alert shown on the way. */
export function advanceClock(harness: Harness, isoTime: string) {
  harness.setNow(isoTime);
  const alerts = harness.scheduler.deliverDueAlerts(harness.device.now);
  return alerts.map(({ text }) => text);
}

/** Makes every matching SQL statement throw, until the returned function is called. */
export function failStatements({ sqlite }: Harness, pattern: RegExp) {
  sqlite.interceptStatement = (statement) => {
    if (pattern.test(statement)) throw new Error("disk is full");
  };
  return () => void (sqlite.interceptStatement = () => undefined);
}
