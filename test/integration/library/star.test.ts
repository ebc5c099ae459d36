import { buildEntry } from "@/test/catalogue/builders";
import {
  buildEntries,
  failStatements,
  findShow,
  listMarkedIds,
  listShowIds,
  listShows,
  listToWatchIds,
  listUpcomingIds,
  markEpisodes,
  NOW,
  starShow,
  startLibrary,
} from "@/test/integration/helpers";
import { startHarness } from "@/test/support/start-harness";

describe("starring", () => {
  test("schedules the alert for the show's next episode", async () => {
    const harness = await startLibrary([
      buildEntry(1, "Harbour Lights", ["2027-01-09T01:00Z"]),
    ]);

    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-09T00:45Z Harbour Lights S1E1 airs at 20:00",
    ]);
  });

  test("keeps the star time and colour of a show that is starred twice", async () => {
    const harness = await startLibrary(buildEntries(1), {
      freeShowLimit: 1,
    });
    harness.setNow("2027-02-01T00:00Z");

    expect(await starShow(harness, 1)).toBe("starred");
    expect(await findShow(harness, 1)).toMatchObject({
      starredAt: NOW,
      colorIndex: 0,
    });
  });

  test("rejects and stores nothing when the write fails", async () => {
    const harness = await startHarness({ entries: buildEntries(1) });
    const restoreWrites = failStatements(harness, /^COMMIT/);

    await expect(starShow(harness, 1)).rejects.toThrow("disk is full");

    restoreWrites();
    expect(await listShowIds(harness)).toEqual([]);
  });

  test("keeps the star after a failed first fetch, until a refresh loads it", async () => {
    const harness = await startHarness({ entries: buildEntries(1, [1]) });
    harness.server.interceptRequest = (request) =>
      request.includes("/episodes") ? "serverError" : undefined;

    expect(await starShow(harness, 1)).toBe("starredWithoutEpisodes");
    expect(await listShows(harness)).toMatchObject([{ isLoaded: false }]);

    harness.server.interceptRequest = () => undefined;
    await harness.services.refresh.refreshLibrary();
    expect(await listShows(harness)).toMatchObject([{ isLoaded: true }]);
  });
});

describe("colours", () => {
  test("are assigned in index order and repeat after twelve", async () => {
    const harness = await startLibrary(buildEntries(14));

    const shows = await listShows(harness);

    shows.sort((left, right) => left.showId - right.showId);
    expect(shows.map(({ colorIndex }) => colorIndex)).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 0, 1,
    ]);
  });

  test("a colour freed by unstarring is assigned next", async () => {
    const harness = await startHarness({ entries: buildEntries(4) });
    await harness.starShows(1, 2, 3);
    await harness.services.stars.unstarShow(2);

    await harness.starShows(4);

    expect(await findShow(harness, 4)).toMatchObject({ colorIndex: 1 });
  });

  test("a colour that the user picked counts as used", async () => {
    const harness = await startHarness({ entries: buildEntries(3) });
    await harness.starShows(1);
    await harness.services.stars.changeShowPreferences(1, { colorIndex: 1 });

    await harness.starShows(2, 3);

    expect(await listShows(harness)).toMatchObject([
      { colorIndex: 1 },
      { colorIndex: 0 },
      { colorIndex: 2 },
    ]);
  });
});

describe("the free limit", () => {
  test("refuses the sixth show", async () => {
    const harness = await startHarness({
      entries: buildEntries(6),
      freeShowLimit: 5,
    });
    await harness.starShows(1, 2, 3, 4, 5);

    expect(await starShow(harness, 6)).toBe("limitReached");
    expect(await listShowIds(harness)).toEqual([1, 2, 3, 4, 5]);
  });

  test("admits five of eight concurrent stars", async () => {
    const harness = await startHarness({
      entries: buildEntries(8),
      freeShowLimit: 5,
    });
    const { discovery, stars } = harness.services;
    const shows = await discovery.searchShows("Show");

    const outcomes = await Promise.all(shows.map(stars.starShow));

    expect(outcomes).toEqual([
      ...Array(5).fill("starred"),
      ...Array(3).fill("limitReached"),
    ]);
    expect(await listShowIds(harness)).toEqual([1, 2, 3, 4, 5]);
  });
});

describe("unstarring", () => {
  async function startWithMarks() {
    const harness = await startLibrary(buildEntries(2, [-2, -1, 1]), {
      freeShowLimit: 2,
    });
    await markEpisodes(harness, 101, 201);
    return harness;
  }

  test("removes only that show's episodes, marks and alerts", async () => {
    const harness = await startWithMarks();

    await harness.services.stars.unstarShow(1);

    expect(await listUpcomingIds(harness)).toEqual([203]);
    expect(await listToWatchIds(harness)).toEqual([202]);
    expect(listMarkedIds(harness)).toEqual([201]);
    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-09T16:45Z Show 2 S1E3 airs at 12:00",
    ]);
  });

  test("reports the marks that will go, and that the freed slot can be used again", async () => {
    const harness = await startWithMarks();

    expect(await harness.services.stars.getUnstarImpact(1)).toEqual({
      markCount: 1,
      blocksStarringAgain: false,
    });
  });

  test("keeps the marks when the write fails", async () => {
    const harness = await startWithMarks();
    failStatements(harness, /^COMMIT/);

    await expect(harness.services.stars.unstarShow(1)).rejects.toThrow(
      "disk is full",
    );

    expect(listMarkedIds(harness)).toEqual([101, 201]);
  });

  test("during the first fetch leaves no episode and no alert", async () => {
    const harness = await startHarness({ entries: buildEntries(1, [1]) });
    harness.server.interceptRequest = async (request) => {
      if (request.includes("/episodes"))
        await harness.services.stars.unstarShow(1);
    };

    await harness.starShows(1);

    expect(await harness.services.library.findEpisodeDetail(101)).toBeNull();
    expect(harness.listPendingAlerts()).toEqual([]);
  });
});
