import * as fc from "fast-check";

import { DAY_MS } from "@/constants/durations";
import type { EpisodeItem } from "@/model";
import { buildEpisode, buildShow } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  createShift,
  findShow,
  listShows,
  NOW,
  ROW_LIMIT,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";
import { sumItems } from "@/utils";

const showIds = fc.integer({ min: 1, max: 2 });
// Whole days, so that the clock often equals an air time or the seven-day boundary.
const dayOffsets = fc.integer({ min: -10, max: 10 });

/** Names the action and its arguments, so that a counterexample is readable. */
function defineAction<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  applyInput: (harness: Harness, showId: number, input: Input) => unknown,
) {
  return fc.tuple(showIds, inputs).map(([showId, input]) => ({
    applyTo: (harness: Harness) => applyInput(harness, showId, input),
    toString: () => `${name}(${showId}, ${JSON.stringify(input)})`,
  }));
}

const episodeLists = fc.uniqueArray(
  fc.record({
    number: fc.integer({ min: 1, max: 6 }),
    dayOffset: fc.option(dayOffsets),
    runtime: fc.option(fc.integer({ min: 1, max: 90 })),
    isSpecial: fc.boolean(),
  }),
  { selector: ({ number }) => number },
);
const episodeNumbers = fc.integer({ min: 1, max: 4 });

const actions = fc.oneof(
  defineAction("moveClock", dayOffsets, ({ device }, _, dayOffset) => {
    device.now = addDaysToNow(dayOffset);
  }),
  defineAction("setStarred", fc.boolean(), (harness, showId, isStarred) =>
    isStarred
      ? harness.starShows(showId)
      : harness.services.stars.unstarShow(showId),
  ),
  defineAction("markUpTo", episodeNumbers, ({ services }, showId, number) =>
    services.watch.markWatched({
      kind: "upToEpisode",
      showId,
      episodeId: showId * 100 + number,
    }),
  ),
  defineAction("unmark", episodeNumbers, ({ services }, showId, number) =>
    services.watch.markUnwatched({
      kind: "episode",
      episodeId: showId * 100 + number,
    }),
  ),
  defineAction("hideSpecials", fc.boolean(), ({ services }, _, hidesSpecials) =>
    services.settings.changePreferences({ hidesSpecials }),
  ),
  defineAction("shift", dayOffsets, ({ services }, showId, days) =>
    services.stars.changeShowPreferences(showId, {
      timeOverride: createShift(days),
    }),
  ),
  defineAction("setStarTime", dayOffsets, ({ services }, showId, dayOffset) =>
    services.stars.changeShowPreferences(showId, {
      starredAt: addDaysToNow(dayOffset),
    }),
  ),
  defineAction("editCatalogue", episodeLists, (harness, showId, episodes) => {
    harness.server.publishEntry({
      show: buildShow(showId, `Show ${showId}`),
      episodes: episodes.map(({ number, dayOffset, runtime, isSpecial }) =>
        buildEpisode(
          showId * 100 + number,
          dayOffset === null ? null : addDaysToNow(dayOffset),
          { runtime, number: isSpecial ? null : number },
        ),
      ),
    });
    return harness.services.showUpdates.updateShow(showId, "interactive");
  }),
);

function sumRuntimes(episodes: EpisodeItem[]) {
  return sumItems(episodes, ({ runtimeMin }) => runtimeMin ?? 0);
}

/** Counts from the season's episode list, which does not use the cache. */
async function countDirectly(harness: Harness, showId: number) {
  const { now } = harness.device;
  const { starredAt } = (await findShow(harness, showId))!;
  const episodes = await harness.services.library.listSeasonEpisodes(
    showId,
    1,
    ROW_LIMIT,
  );
  const dated = episodes.filter((episode) => episode.airsAt !== null);
  const aired = dated.filter(({ airsAt }) => airsAt <= now);
  const unwatched = aired.filter(({ isWatched }) => !isWatched);
  return {
    aired,
    unwatched,
    watched: aired.filter(({ isWatched }) => isWatched),
    toWatch: unwatched.filter(({ airsAt }) => airsAt >= starredAt - 7 * DAY_MS),
    next: dated.find(({ airsAt }) => airsAt > now),
  };
}

async function expectCacheToEqualDirectCount(harness: Harness) {
  const { library } = harness.services;
  const shows = await listShows(harness);
  const counts = await Promise.all(
    shows.map(({ showId }) => countDirectly(harness, showId)),
  );

  expect(shows).toHaveLength(await library.countShows());
  expect(shows).toMatchObject(
    counts.map(({ aired, watched, next }) => ({
      airedCount: aired.length,
      watchedCount: watched.length,
      nextAirTime: next ? { airsAt: next.airsAt } : null,
    })),
  );
  expect(await library.countToWatch()).toBe(
    counts.flatMap(({ toWatch }) => toWatch).length,
  );
  expect(await library.listUpNext(ROW_LIMIT)).toMatchObject(
    counts
      .filter(({ unwatched }) => unwatched.length > 0)
      .map(({ unwatched }) => ({
        id: unwatched[0].id,
        remainingCount: unwatched.length,
        remainingMinutes: sumRuntimes(unwatched),
      })),
  );
  expect((await library.getStatistics()).watchedMinutes).toBe(
    sumRuntimes(counts.flatMap(({ watched }) => watched)),
  );
}

test("cached progress equals a direct count after any changes and clock moves", async () => {
  const harness = await startHarness();
  const sequences = fc.array(actions, { maxLength: 20, size: "max" });

  const property = fc.asyncProperty(sequences, async (sequence) => {
    harness.device.now = NOW;
    await harness.services.settings.deleteAllData();
    buildEntries(2, [-9, -2, 0, 3]).forEach(harness.server.publishEntry);
    await harness.starShows(1, 2);

    for (const action of sequence) {
      await action.applyTo(harness);
      await expectCacheToEqualDirectCount(harness);
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 20 });
});
