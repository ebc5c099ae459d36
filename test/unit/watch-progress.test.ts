import { findSeasonInProgress, isComplete } from "@/utils";

/** Parses "watched/aired". */
function parseProgress(text: string) {
  const [watchedCount, airedCount] = text.split("/").map(Number);
  return { watchedCount, airedCount };
}

test.each([
  ["the partly watched one", ["10/10", "4/10", "0/10"], 2],
  ["the one after a finished season", ["10/10", "0/10", "0/10"], 2],
  ["not an earlier one with a skipped episode", ["9/10", "10/10", "3/10"], 3],
  ["the newest started one when nothing is watched", ["0/10", "0/3", "0/0"], 2],
  [
    "the newest started one when everything is watched",
    ["10/10", "3/3", "0/0"],
    2,
  ],
  ["the first one when nothing has aired", ["0/0", "0/0"], 1],
  ["undefined when there are no seasons", [], undefined],
])("the season in progress is %s", (_, progressTexts, expected) => {
  const seasons = progressTexts.map((text, index) => ({
    ...parseProgress(text),
    season: index + 1,
    episodeCount: 10,
  }));

  expect(findSeasonInProgress(seasons)).toBe(expected);
});

test.each([
  ["24/24", true],
  ["23/24", false],
  ["0/0", false],
])("progress of %s is complete: %s", (text, expected) => {
  expect(isComplete(parseProgress(text))).toBe(expected);
});
