import { fitEntriesToLimit } from "@/utils";

import { createImportEntry } from "./import-entry-fixtures";

const STARRED_SHOW_ID = 9;

test.each([
  {
    name: "the first entries take the free slots",
    showIds: [1, 2, 3],
    freeSlotCount: 2,
    expectedIndexes: [0, 1],
  },
  {
    name: "a starred show needs no slot",
    showIds: [1, STARRED_SHOW_ID],
    freeSlotCount: 0,
    expectedIndexes: [1],
  },
  {
    name: "two entries for one show share a slot",
    showIds: [1, 2, 1],
    freeSlotCount: 1,
    expectedIndexes: [0, 2],
  },
  {
    name: "an unmatched entry takes no slot",
    showIds: [null, 1],
    freeSlotCount: 1,
    expectedIndexes: [1],
  },
  {
    name: "without a limit every matched entry fits",
    showIds: [1, null, 2],
    freeSlotCount: Infinity,
    expectedIndexes: [0, 2],
  },
])("$name", ({ showIds, freeSlotCount, expectedIndexes }) => {
  const entries = fitEntriesToLimit(
    showIds.map(createImportEntry),
    [STARRED_SHOW_ID],
    freeSlotCount,
  );

  expect(entries.map(({ index }) => index)).toEqual(expectedIndexes);
});
