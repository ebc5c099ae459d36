import {
  buildHarbourLights,
  LAST_WEEK,
  listMarkedIds,
  listNonEmptyTables,
  markEpisodes,
  NEXT_WEEK,
  publishAndRefresh,
  startLibrary,
  TONIGHT,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

import {
  advanceHours,
  buildOneEpisodeShows,
  getEpisodesPath,
  hasRefreshFailed,
  listUpdatedShowIds,
  publishNewAirTimes,
  runDuringRequest,
  runRefresh,
} from "./refresh-helpers";

test("a second caller joins the running refresh", async () => {
  const { services, server } = await startLibrary();

  await Promise.all([
    services.refresh.refreshLibrary(),
    services.refresh.refreshLibrary("all"),
  ]);

  expect(server.requests).toEqual([getEpisodesPath(1)]);
});

test("each show is saved as it arrives, without waiting for a slow one", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(2));
  publishNewAirTimes(harness, 2);
  const firstSavedIds = new Promise((resolve) =>
    harness.services.changes.subscribeToChanges(async () =>
      resolve(listUpdatedShowIds(harness)),
    ),
  );
  runDuringRequest(harness, getEpisodesPath(1), () => firstSavedIds);

  await runRefresh(harness);

  expect(await firstSavedIds).toEqual([2]);
});

test("a mark made during the show's request survives the update and a restart", async () => {
  const harness = await startLibrary([buildHarbourLights([LAST_WEEK])]);
  runDuringRequest(harness, getEpisodesPath(1), () =>
    markEpisodes(harness, 101),
  );

  await publishAndRefresh(
    harness,
    buildHarbourLights([LAST_WEEK], [{ name: "Retitled" }]),
  );
  await harness.restartServices();

  const detail = await harness.services.library.findEpisodeDetail(101);
  expect(detail?.episode).toMatchObject({ title: "Retitled", isWatched: true });
});

test("a slow response does not overwrite a newer one and its marks", async () => {
  const harness = await startLibrary();
  runDuringRequest(harness, getEpisodesPath(1), async () => {
    advanceHours(harness, 1);
    harness.server.publishEntry(buildHarbourLights([TONIGHT, LAST_WEEK]));
    await harness.services.showUpdates.updateShow(1, "interactive");
    await markEpisodes(harness, 102);
  });

  await runRefresh(harness);

  expect(listMarkedIds(harness)).toEqual([102]);
});

describe.each([getEpisodesPath(1), "/shows/1"])(
  "during the request %s",
  (path) => {
    test.each([
      ["unstarring", ({ services }: Harness) => services.stars.unstarShow(1)],
      [
        "deleting all data",
        ({ services }: Harness) => services.settings.deleteAllData(),
      ],
    ])("%s leaves no row and no alert", async (_, removeShow) => {
      const harness = await startLibrary([
        buildHarbourLights([LAST_WEEK, TONIGHT, NEXT_WEEK]),
      ]);
      advanceHours(harness, 7 * 24);
      harness.scheduler.deliverDueAlerts(harness.device.now);
      await markEpisodes(harness, 101);
      runDuringRequest(harness, path, () => removeShow(harness));

      await runRefresh(harness);

      expect(listNonEmptyTables(harness)).toEqual([]);
      expect(harness.listPendingAlerts()).toEqual([]);
      expect(hasRefreshFailed(harness)).toBe(false);
    });
  },
);

test("a refresh that deleting all data interrupts records no refresh time", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(11));
  const { refresh, settings } = harness.services;
  runDuringRequest(harness, "/updates/shows?since=day", settings.deleteAllData);

  await Promise.all([refresh.refreshLibrary(), refresh.refreshLibrary("all")]);

  expect(settings.store.getState().lastRefreshAt).toBeNull();
});

test("a refresh requested after a cancellation does not join the cancelled one", async () => {
  const harness = await startLibrary(buildOneEpisodeShows(1));
  const { refresh } = harness.services;
  publishNewAirTimes(harness, 1);
  void refresh.refreshLibrary();
  refresh.cancelRefresh();

  await refresh.refreshLibrary();

  expect(listUpdatedShowIds(harness)).toEqual([1]);
});
