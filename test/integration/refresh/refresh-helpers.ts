import { HOUR_MS } from "@/constants/durations";
import { buildEntry } from "@/test/catalogue/builders";
import type { Fault } from "@/test/catalogue/faults";
import type { Harness } from "@/test/support/harness";

export const OLD_AIR_TIME = "2027-06-02T00:00Z";
export const NEW_AIR_TIME = "2027-06-03T00:00Z";

/** Shows 1 to `showCount`, each with one episode. */
export function buildOneEpisodeShows(showCount: number, airsAt = OLD_AIR_TIME) {
  return Array.from({ length: showCount }, (_, index) =>
    buildEntry(index + 1, `Show ${index + 1}`, [airsAt]),
  );
}

/** Moves the episode of shows 1 to `showCount` to `NEW_AIR_TIME` in the catalogue. */
export function publishNewAirTimes({ server }: Harness, showCount: number) {
  buildOneEpisodeShows(showCount, NEW_AIR_TIME).forEach(server.publishEntry);
}

export function listUpdatedShowIds({ sqlite }: Harness): number[] {
  return sqlite
    .selectRows(
      `SELECT showId FROM episode WHERE airstamp = ${Date.parse(NEW_AIR_TIME)} ORDER BY showId`,
    )
    .map(({ showId }) => showId);
}

export function getEpisodesPath(showId: number) {
  return `/shows/${showId}/episodes?specials=1`;
}

export function advanceHours({ device }: Harness, hourCount: number) {
  device.now += hourCount * HOUR_MS;
}

export function hasRefreshFailed({ services }: Harness) {
  return services.refresh.statusStore.getState().hasFailed;
}

/** Runs a refresh, and returns the requests that it made. */
export async function runRefresh({ server, services }: Harness, mode?: "all") {
  server.requests = [];
  await services.refresh.refreshLibrary(mode);
  return server.requests;
}

export function failRequest({ server }: Harness, path: string, fault: Fault) {
  server.interceptRequest = (request) => (request === path ? fault : undefined);
}

export function clearFaults({ server }: Harness) {
  server.interceptRequest = () => undefined;
}

/** Runs `action` once, after the response to `path` is composed and before it is sent. */
export function runDuringRequest(
  harness: Harness,
  path: string,
  action: () => unknown,
) {
  harness.server.interceptRequest = async (request) => {
    if (request !== path) return;
    clearFaults(harness);
    await action();
  };
}

/** Returns a function that lists the id of each episode row written since this call. */
export function recordEpisodeWrites({ sqlite }: Harness) {
  sqlite.selectRows("CREATE TEMP TABLE episode_write (id INTEGER)");
  for (const event of ["INSERT", "UPDATE", "DELETE"]) {
    sqlite.selectRows(`CREATE TEMP TRIGGER log_${event} AFTER ${event} ON episode
      BEGIN INSERT INTO episode_write VALUES (${event === "DELETE" ? "OLD" : "NEW"}.id); END`);
  }
  return (): number[] =>
    sqlite
      .selectRows("SELECT id FROM episode_write ORDER BY id")
      .map(({ id }) => id);
}
