import {
  buildEpisode,
  buildShow,
  type TvmazeEpisode,
} from "@/test/catalogue/builders";
import {
  buildHarbourLights,
  LAST_WEEK,
  listMarkedIds,
  markEpisodes,
  NEXT_WEEK,
  publishAndRefresh,
  startLibrary,
  TONIGHT,
  TONIGHT_ALERT,
} from "@/test/integration/helpers";

import { advanceHours } from "./refresh-helpers";

const YESTERDAY = "2027-01-08T01:00Z";
const show = buildShow(1, "Harbour Lights");

type Replacement = {
  rule: string;
  before: TvmazeEpisode[];
  markedIds?: number[];
  after: TvmazeEpisode[];
  expectedIds: number[];
};

function buildTitledEpisode(
  id: number,
  airsAt: string,
  number: number | null,
  name: string,
) {
  return buildEpisode(id, airsAt, { number, name });
}

const PILOT = buildTitledEpisode(1, LAST_WEEK, 1, "Pilot");

test.each<Replacement>([
  {
    rule: "moves to a known id with the same date and title",
    before: [PILOT, buildTitledEpisode(2, LAST_WEEK, 2, "Pilot")],
    after: [
      buildTitledEpisode(2, LAST_WEEK, 2, "Pilot"),
      buildTitledEpisode(3, LAST_WEEK, 1, "Other"),
    ],
    expectedIds: [2],
  },
  {
    rule: "prefers the only new id on its date to one with its code",
    before: [PILOT],
    after: [
      buildTitledEpisode(2, YESTERDAY, 1, "A"),
      buildTitledEpisode(3, LAST_WEEK, 5, "B"),
    ],
    expectedIds: [3],
  },
  {
    rule: "moves by code when several new ids share its date",
    before: [PILOT],
    after: [
      buildTitledEpisode(2, LAST_WEEK, 2, "A"),
      buildTitledEpisode(3, LAST_WEEK, 1, "B"),
    ],
    expectedIds: [3],
  },
  {
    rule: "moves by code within a drop that has one title",
    before: [PILOT, buildTitledEpisode(2, LAST_WEEK, 2, "Pilot")],
    after: [
      buildTitledEpisode(3, LAST_WEEK, 2, "Pilot"),
      buildTitledEpisode(4, LAST_WEEK, 1, "Pilot"),
    ],
    expectedIds: [4],
  },
  {
    rule: "never shares a replacement with another mark",
    before: [PILOT, buildTitledEpisode(2, LAST_WEEK, 2, "Pilot")],
    markedIds: [1, 2],
    after: [
      buildTitledEpisode(7, LAST_WEEK, 7, "Pilot"),
      buildTitledEpisode(8, LAST_WEEK, 8, "Pilot"),
    ],
    expectedIds: [7, 8],
  },
  {
    rule: "does not move to a known id that only shares its date and code",
    before: [PILOT, buildTitledEpisode(2, LAST_WEEK, 2, "Second")],
    after: [buildTitledEpisode(2, LAST_WEEK, 1, "Second")],
    expectedIds: [],
  },
  {
    rule: "does not move to an episode that has not aired",
    before: [PILOT],
    after: [buildTitledEpisode(2, NEXT_WEEK, 1, "Pilot")],
    expectedIds: [],
  },
  {
    rule: "does not move between specials by their null number",
    before: [buildTitledEpisode(1, LAST_WEEK, null, "Recap")],
    after: [buildTitledEpisode(2, YESTERDAY, null, "Bloopers")],
    expectedIds: [],
  },
])(
  "the mark of a removed episode $rule",
  async ({ before, markedIds = [1], after, expectedIds }) => {
    const harness = await startLibrary([{ show, episodes: before }]);
    await markEpisodes(harness, ...markedIds);

    await publishAndRefresh(harness, { show, episodes: after });

    expect(listMarkedIds(harness)).toEqual(expectedIds);
    expect(await harness.services.library.findEpisodeDetail(1)).toBeNull();
  },
);

test("an episode re-created with a new id, code and title keeps its watch date", async () => {
  const original = buildEpisode(2792872, "2024-01-02T02:00Z", {
    season: 6,
    number: 69,
    name: "Episode 449",
  });
  const recreated = {
    ...original,
    id: 3125477,
    season: 22,
    number: 9,
    name: "第449集",
  };
  const harness = await startLibrary([{ show, episodes: [original] }]);
  const watchedAt = harness.device.now;
  await markEpisodes(harness, 2792872);

  advanceHours(harness, 24);
  await publishAndRefresh(harness, { show, episodes: [recreated] });

  expect(harness.sqlite.selectRows("SELECT * FROM watch_mark")).toEqual([
    { episodeId: 3125477, showId: 1, watchedAt },
  ]);
});

test("an empty list followed by the full list loses no mark and sends no notice", async () => {
  const entry = buildHarbourLights([TONIGHT, LAST_WEEK]);
  const harness = await startLibrary([entry]);
  await markEpisodes(harness, 102);

  await publishAndRefresh(harness, { show, episodes: [] });
  await publishAndRefresh(harness, entry);

  expect(listMarkedIds(harness)).toEqual([102]);
  expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
});

test("an empty list removes the episodes and alerts of a show without marks", async () => {
  const harness = await startLibrary();

  await publishAndRefresh(harness, { show, episodes: [] });

  expect(harness.sqlite.selectRows("SELECT * FROM episode")).toEqual([]);
  expect(harness.listPendingAlerts()).toEqual([]);
});
