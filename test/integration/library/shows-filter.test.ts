import { buildEntry } from "@/test/catalogue/builders";
import {
  buildEntries,
  listShowIds,
  listShows,
  markEpisodes,
  startLibrary,
} from "@/test/integration/helpers";
import { createHarness, type Harness } from "@/test/support/harness";

describe("the name filter", () => {
  const SORTED_NAMES = [
    "100% Tide",
    "dock_side",
    "Élan Café",
    "Færgen",
    "Keeper’s Log",
    'The "Real" Coast',
    "Zero\\One",
    "Маяк",
  ];
  let harness: Harness;

  beforeAll(async () => {
    const entries = [...SORTED_NAMES]
      .reverse()
      .map((name, index) => buildEntry(index + 1, name, []));
    harness = await createHarness({ entries });
    await harness.starShows(...harness.server.entries.keys());
  });
  afterAll(() => harness.close());

  test.each([
    ["", SORTED_NAMES],
    ["ELAN CAFE", ["Élan Café"]],
    ["cafe\u0301", ["Élan Café"]],
    [" tíde ", ["100% Tide"]],
    ["faerg", ["Færgen"]],
    ["МАЯК", ["Маяк"]],
    ["%", ["100% Tide"]],
    ["_", ["dock_side"]],
    ["\\", ["Zero\\One"]],
    ["'", ["Keeper’s Log"]],
    ['"', ['The "Real" Coast']],
    // The iOS keyboard types curly quotes.
    ["“real”", ['The "Real" Coast']],
    ["' OR 1=1 --", []],
  ])("%j matches %j", async (text, expectedNames) => {
    const shows = await listShows(harness, { text });

    expect(shows.map(({ showName }) => showName)).toEqual(expectedNames);
  });
});

test("Only with unwatched counts aired episodes of any age, and no future ones", async () => {
  const harness = await startLibrary(buildEntries(2, [-100, 1]));
  await markEpisodes(harness, 101);

  expect(await listShowIds(harness, { onlyUnwatched: true })).toEqual([2]);
});
