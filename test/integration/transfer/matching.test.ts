import { buildEntry } from "@/test/catalogue/builders";
import { createJsonFile } from "@/test/fixtures/imports";
import { listMarkedIds, listShowIds } from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

import { preparePlan, runPlan } from "./transfer-helpers";

type TraktShow = { title: string; year?: number; tvdb?: number; imdb?: string };

const AIR_TIMES = ["2020-01-01T20:00Z"];
let harness: Harness;

beforeEach(async () => {
  harness = await startHarness({
    entries: [
      buildEntry(1, "Salt Road", AIR_TIMES, { premiered: "2001-07-09" }),
      buildEntry(2, "Salt Road", AIR_TIMES, { premiered: "2019-01-01" }),
      buildEntry(3, "Harbour Café!", AIR_TIMES),
      buildEntry(4, "Harbour Café: After Hours", AIR_TIMES),
    ],
  });
});

function prepareTraktPlan({ title, year, ...ids }: TraktShow) {
  const play = {
    watched_at: "2024-11-23T20:15:00.000Z",
    episode: { season: 1, number: 1 },
    show: { title, year, ids },
  };
  return preparePlan(harness, createJsonFile("watched-history.json", [play]));
}

test.each<[string, TraktShow, number]>([
  ["its TVDB id, whatever the title", { title: "Salt Road", tvdb: 900_003 }, 3],
  ["its IMDb id", { title: "Salzstraße", imdb: "tt9000002" }, 2],
  [
    "its IMDb id when the TVDB id is unknown",
    { title: "Salzstraße", tvdb: 5, imdb: "tt9000002" },
    2,
  ],
  ["its title and year", { title: "Salt Road", year: 2019 }, 2],
  [
    "a unique title, ignoring case, accents and punctuation",
    { title: "HARBOUR CAFE" },
    3,
  ],
])("a show is matched by %s", async (_, show, expectedId) => {
  const { entries } = await prepareTraktPlan(show);

  expect(entries).toMatchObject([{ show: { id: expectedId } }]);
});

test.each<[string, TraktShow, number[]]>([
  ["two shows share the title", { title: "Salt Road" }, [1, 2]],
  ["the year differs", { title: "Harbour Café", year: 1999 }, [3, 4]],
  ["the title is only similar", { title: "After Hours" }, [4]],
  ["the ids conflict", { title: "Salt Road", year: 2019, tvdb: 5 }, [1, 2]],
])("the match is left to the user when %s", async (_, show, candidateIds) => {
  const { entries } = await prepareTraktPlan(show);

  expect(entries).toMatchObject([
    { show: null, candidates: candidateIds.map((id) => ({ id })) },
  ]);
});

test("an unconfirmed match imports nothing", async () => {
  const plan = await prepareTraktPlan({ title: "Salt Road" });

  expect(await runPlan(harness, plan)).toMatchObject([{ outcome: "notFound" }]);
  expect(await listShowIds(harness)).toEqual([]);
});

test("the candidate that the user picks receives the marks", async () => {
  const plan = await prepareTraktPlan({ title: "Salt Road" });
  const [entry] = plan.entries;

  await runPlan(harness, {
    ...plan,
    entries: [{ ...entry, show: entry.candidates[1] }],
  });

  expect(listMarkedIds(harness)).toEqual([201]);
});

test("a starred show is matched by id and marked offline", async () => {
  await harness.starShows(2);
  harness.setOnline(false);

  await runPlan(
    harness,
    await prepareTraktPlan({ title: "Salt Road", tvdb: 900_002 }),
  );

  expect(listMarkedIds(harness)).toEqual([201]);
});

test.each([
  "connectionReset",
  "rateLimit",
  "serverError",
  "loginPage",
] as const)(
  "a %s during matching is an error, and the next attempt finds the show",
  async (fault) => {
    const show = { title: "Salt Road", tvdb: 900_001 };
    harness.server.interceptRequest = () => fault;
    await expect(prepareTraktPlan(show)).rejects.toThrow(
      "Couldn't reach TVmaze",
    );

    harness.server.interceptRequest = () => undefined;

    expect(await prepareTraktPlan(show)).toMatchObject({
      entries: [{ show: { id: 1 } }],
    });
  },
);
