import { createCsvFile } from "@/test/fixtures/imports";
import { parseWatchDate } from "@/utils/import/watch-date.util";

import { CSV_EXPORTS, WATCHED_AT } from "./export-fixtures";
import { readEpisodes, readErrorMessage, readHistory } from "./import-helpers";

function createDatedFile(...dates: string[]) {
  const rows = dates.map((date, index) => `Salt Road,1,${index + 1},${date}`);
  return createCsvFile("seen.csv", [CSV_EXPORTS.seenEpisodes[0], ...rows]);
}

test.each([
  "2024-11-23 20:15:00",
  "2024-11-23T20:15:00Z",
  "2024-11-23T20:15:00.000400Z",
  "2024-11-24T01:45:00+05:30",
  "2024-11-23 15:15:00 -0500",
  "2024/11/23 20:15",
  "23/11/2024 20:15",
  "11/23/24 8:15 PM",
  "11/23/2024, 8:15:00 pm",
  "23.11.2024 20:15",
  "23-Nov-24 20:15",
  "November 23rd, 2024 20:15",
  "Sat Nov 23 20:15:00 2024",
  "1732392900",
  "1732392900000",
  "45619.84375",
  "45619,84375",
])("parses %s", (text) => {
  expect(parseWatchDate(text)).toEqual({ watchedAt: WATCHED_AT });
});

test("parses 12 AM as midnight", () => {
  expect(parseWatchDate("2024-11-23 12:05 AM").watchedAt).toBe(
    Date.UTC(2024, 10, 23, 0, 5),
  );
});

test.each(["", "0", "1970-01-01T00:00:00.000Z", "0000-00-00 00:00:00"])(
  "treats %j as unknown",
  (text) => {
    expect(parseWatchDate(text)).toEqual({ watchedAt: null });
  },
);

test.each(["2024-02-31", "2024-11-23 25:00", "13/13/2024", "2024", "soon"])(
  "marks %s as invalid",
  (text) => {
    expect(parseWatchDate(text)).toEqual({
      watchedAt: null,
      invalidDateText: text,
    });
  },
);

test.each([
  ["23/11/2024", Date.UTC(2024, 1, 1)],
  ["11/23/2024", Date.UTC(2024, 0, 2)],
])("infers the order of 01/02/2024 from a later %s", async (date, expected) => {
  const [episode] = await readEpisodes(createDatedFile("01/02/2024", date));
  expect(episode.watchedAt).toBe(expected);
});

test("rejects an ambiguous date with its line, value and fix", async () => {
  expect(
    await readErrorMessage(createDatedFile("03/03/2024", "01/02/2024")),
  ).toMatch(/Line 3 .*“01\/02\/2024”.*updated_at column as YYYY-MM-DD/);
});

test("rejects an ambiguous date in a column that uses both orders", async () => {
  const file = createDatedFile("23/11/2024", "11/23/2024", "01/02/2024");
  expect(await readErrorMessage(file)).toContain("Line 4");
});

test("keeps an episode with an invalid date and reports the value", async () => {
  const { shows, notes } = await readHistory(createDatedFile("####"));
  expect(shows[0].watchedEpisodes).toEqual([
    { season: 1, number: 1, watchedAt: null },
  ]);
  expect(notes).toEqual([expect.stringMatching(/^1 watched episode .*“####”/)]);
});
