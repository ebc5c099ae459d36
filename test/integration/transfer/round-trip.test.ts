import * as fc from "fast-check";

import { ALERT_MODES, LEAD_MINUTES, type TimeOverride } from "@/model";
import { buildEpisode, buildShow } from "@/test/catalogue/builders";
import { addDaysToNow, markEpisodes, NOW } from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";
import { hasAired } from "@/utils";

import { exportBackup, importFile, readLibrary } from "./transfer-helpers";

const texts = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
const instants = fc.oneof(
  fc.integer({ min: Date.UTC(1950, 0), max: NOW }),
  fc.integer({ min: addDaysToNow(-30), max: addDaysToNow(30) }),
);
const wallTimes = fc.constantFrom("00:00", "02:30", "09:00", "23:59");
const overrideFields = {
  days: fc.integer({ min: -365, max: 365 }),
  timeZone: fc.constantFrom(
    "America/New_York",
    "Asia/Kathmandu",
    "Pacific/Auckland",
  ),
};
const timeOverrides = fc.oneof<fc.Arbitrary<TimeOverride | null>[]>(
  fc.constant(null),
  fc.record({
    ...overrideFields,
    kind: fc.constant("shift"),
    hours: fc.integer({ min: -23, max: 23 }),
  }),
  fc.record({ ...overrideFields, kind: fc.constant("fixed"), time: wallTimes }),
);

const episodes = fc.record({
  airsAt: fc.option(instants),
  watchedAt: fc.option(instants),
  fields: fc.record({
    name: texts,
    season: fc.constantFrom(1, 2, 2026),
    number: fc.option(fc.nat(30)),
    runtime: fc.option(fc.nat(200)),
    airtime: fc.constantFrom("", "20:00"),
  }),
});
const shows = fc.record({
  name: texts,
  fields: fc.record({
    status: fc.constantFrom(
      "Running",
      "Ended",
      "To Be Determined",
      "In Development",
    ),
    summary: fc.option(texts),
    premiered: fc.option(fc.constant("1999-01-01")),
  }),
  preferences: fc.record({
    colorIndex: fc.nat(11),
    starredAt: instants,
    alertMode: fc.constantFrom(...ALERT_MODES),
    timeOverride: timeOverrides,
  }),
  episodes: fc.array(episodes, { maxLength: 8 }),
});
const settings = fc.record({
  notificationsOn: fc.boolean(),
  leadMinutes: fc.constantFrom(...LEAD_MINUTES),
  quietStart: wallTimes,
  quietEnd: wallTimes,
  hidesSpoilers: fc.boolean(),
  hidesSpecials: fc.boolean(),
  uses12HourClock: fc.boolean(),
});

type GeneratedShow =
  typeof shows extends fc.Arbitrary<infer Value> ? Value : never;

async function addShow(harness: Harness, showId: number, show: GeneratedShow) {
  const { library, stars } = harness.services;
  harness.server.publishEntry({
    show: buildShow(showId, show.name, show.fields),
    episodes: show.episodes.map(({ airsAt, fields }, index) =>
      buildEpisode(showId * 100 + index, airsAt, fields),
    ),
  });
  await harness.starShows(showId);
  await stars.changeShowPreferences(showId, show.preferences);

  for (const [index, { watchedAt }] of show.episodes.entries()) {
    const { episode } = (await library.findEpisodeDetail(
      showId * 100 + index,
    ))!;
    if (watchedAt === null || !hasAired(episode, watchedAt)) continue;
    harness.device.now = watchedAt;
    await markEpisodes(harness, episode.id);
  }
  harness.device.now = NOW;
}

test("export, delete all and import give back the same library", async () => {
  const harness = await startHarness();
  const { changePreferences, deleteAllData } = harness.services.settings;

  const property = fc.asyncProperty(
    fc.array(shows, { maxLength: 4 }),
    settings,
    async (library, preferences) => {
      await deleteAllData();
      for (const [index, show] of library.entries())
        await addShow(harness, index + 1, show);
      await changePreferences(preferences);
      const expected = await readLibrary(harness);
      const backup = await exportBackup(harness);

      await deleteAllData();
      await importFile(harness, backup);

      expect(await readLibrary(harness)).toEqual(expected);
      expect(JSON.parse((await exportBackup(harness)).text)).toEqual(
        JSON.parse(backup.text),
      );
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 25 });
});
