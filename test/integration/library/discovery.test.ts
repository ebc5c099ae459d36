import { buildEntry, buildEpisode, buildShow } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  NOW,
  ROW_LIMIT,
  startLibrary,
} from "@/test/integration/helpers";
import type { HarnessOptions } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";
import { buildPreviewEpisodes, buildPreviewOutline } from "@/utils";

function buildStreamingEntry(
  showId: number,
  weight: number,
  regionCode?: string,
) {
  return buildEntry(showId, `Stream ${showId}`, [NOW], {
    weight,
    network: null,
    webChannel: {
      name: "Streamline",
      country: regionCode ? { code: regionCode } : null,
    },
  });
}

async function listOnTodayIds(options: HarnessOptions) {
  const { services } = await startHarness(options);
  return (await services.discovery.listShowsOnToday()).map(({ id }) => id);
}

describe("On today", () => {
  test("ranks broadcast and streaming shows together by weight, each once", async () => {
    const entries = [
      buildEntry(1, "Double Bill", [NOW, NOW], { weight: 60 }),
      buildStreamingEntry(2, 80),
      buildEntry(3, "Harbour Lights", [NOW], { weight: 99 }),
    ];

    expect(await listOnTodayIds({ entries })).toEqual([3, 2, 1]);
  });

  test("omits a streamer that is local to another region", async () => {
    const entries = [
      buildStreamingEntry(1, 90, "GB"),
      buildStreamingEntry(2, 80, "US"),
    ];

    expect(await listOnTodayIds({ entries })).toEqual([2]);
  });

  test("requests the device's region and local date", async () => {
    const { server, services } = await startHarness({
      timeZone: "Pacific/Auckland",
      adapters: { regionCode: "NZ" },
    });

    await services.discovery.listShowsOnToday();

    expect(server.requests.sort()).toEqual([
      "/schedule/web?date=2027-01-09",
      "/schedule?country=NZ&date=2027-01-09",
    ]);
  });

  test("leaves search working when it cannot load", async () => {
    const { server, services } = await startHarness({
      entries: buildEntries(1),
    });
    server.interceptRequest = (request) =>
      request.startsWith("/schedule") ? "serverError" : undefined;

    await expect(services.discovery.listShowsOnToday()).rejects.toMatchObject({
      name: "CatalogueError",
    });
    expect(await services.discovery.searchShows("show")).toMatchObject([
      { id: 1 },
    ]);
  });
});

describe("a show preview", () => {
  test("stores nothing", async () => {
    const { services } = await startHarness({ entries: buildEntries(1, [1]) });

    expect(await services.discovery.fetchShowPreview(1)).toMatchObject({
      episodes: [{ id: 101 }],
    });
    expect(await services.library.countShows()).toBe(0);
  });

  test("has the episode order and the outline of the starred show", async () => {
    const { services } = await startLibrary([
      {
        show: buildShow(1, "Paper Moons"),
        episodes: [
          buildEpisode(104, null),
          buildEpisode(102, addDaysToNow(-2)),
          buildEpisode(101, addDaysToNow(-2)),
          buildEpisode(191, addDaysToNow(-2), { number: null }),
          buildEpisode(192, addDaysToNow(-1), { number: null }),
          buildEpisode(103, addDaysToNow(1)),
        ],
      },
    ]);
    const storedEpisodes = await services.library.listSeasonEpisodes(
      1,
      1,
      ROW_LIMIT,
    );
    const { outline } = (await services.library.findShowDetail(1))!;

    const { episodes } = await services.discovery.fetchShowPreview(1);
    const previewEpisodes = buildPreviewEpisodes(1, episodes, false);

    expect(outline.latestEpisode).toEqual({ season: 1, number: 2 });
    expect(previewEpisodes.map(({ id }) => id)).toEqual(
      storedEpisodes.map(({ id }) => id),
    );
    expect(buildPreviewOutline(previewEpisodes, NOW)).toMatchObject(outline);
  });
});
