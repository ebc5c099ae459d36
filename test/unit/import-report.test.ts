import type { ImportSkipReason } from "@/model";
import { buildImportReport } from "@/utils";

import { createImportEntry } from "./import-entry-fixtures";

const ENTRIES = [1, 2].map(createImportEntry);

test("the report counts what was added, and names a show with unmatched episodes", () => {
  const { omissions, ...totals } = buildImportReport([
    {
      entry: ENTRIES[0],
      outcome: "merged",
      isNewShow: true,
      addedMarkCount: 10,
      unmatchedEpisodeCount: 0,
    },
    {
      entry: ENTRIES[1],
      outcome: "merged",
      isNewShow: false,
      addedMarkCount: 4,
      unmatchedEpisodeCount: 3,
    },
  ]);

  expect(totals).toEqual({
    addedShowCount: 1,
    addedMarkCount: 14,
    omittedEpisodeCount: 3,
    isIncomplete: false,
  });
  expect(omissions.flatMap(({ items }) => items)).toEqual([
    { id: 1, label: "Entry 1", episodeCount: 3 },
  ]);
});

test.each<[ImportSkipReason, boolean]>([
  ["notFound", false],
  ["notSelected", false],
  ["limitReached", true],
  ["failed", true],
  ["cancelled", true],
])(
  "a show skipped as %s is named with all its episodes, and isIncomplete is %s",
  (outcome, isIncomplete) => {
    const report = buildImportReport([{ entry: ENTRIES[0], outcome }]);

    expect(report).toMatchObject({ omittedEpisodeCount: 10, isIncomplete });
    expect(report.omissions.flatMap(({ items }) => items)).toEqual([
      { id: 0, label: "Entry 0", episodeCount: 10 },
    ]);
  },
);
