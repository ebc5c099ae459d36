import * as fc from "fast-check";
import { strToU8 } from "fflate";

import { ImportError, type PickedFile } from "@/model";
import {
  createJsonFile,
  createPickedFile,
  createTvTimeZip,
} from "@/test/fixtures/imports";
import {
  buildEntries,
  listMarks,
  markEpisodes,
  NOW,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { CSV_EXPORTS, JSON_EXPORTS } from "@/test/unit/import/export-fixtures";

import VERSION_1_BACKUP from "./backup-version-1.json";
import {
  exportBackup,
  importFile,
  preparePlan,
  runPlan,
} from "./transfer-helpers";

const ORIGINAL_FILES = [
  strToU8(JSON.stringify(VERSION_1_BACKUP)),
  createTvTimeZip([{ title: "Show 1", tvdbId: 900_001, watched: [[1, 1]] }]),
  ...Object.values(CSV_EXPORTS).map((lines) => strToU8(lines.join("\n"))),
];

const splicedFiles = fc
  .tuple(
    fc.constantFrom(...ORIGINAL_FILES),
    fc.nat(),
    fc.nat(8),
    fc.uint8Array({ maxLength: 4 }),
  )
  .map(([original, offset, deleteCount, inserted]) => {
    const bytes = [...original];
    bytes.splice(offset % bytes.length, deleteCount, ...inserted);
    return createPickedFile("export", Uint8Array.from(bytes));
  });

// 102 duplicates an episode id.
const EXTREME_VALUES = [
  -1,
  102,
  Number.MAX_SAFE_INTEGER,
  "0000-01-01T00:00:00+14:00",
  "9999-12-31T23:59:59-12:00",
];

/** Lists every copy of `document` that has one value, at any depth, set to `replacement`. */
function listReplacements(document: unknown, replacement: unknown): unknown[] {
  if (typeof document !== "object" || document === null) return [];
  return Object.entries(document).flatMap(([key, value]) =>
    [replacement, ...listReplacements(value, replacement)].map((changed) =>
      Object.assign(structuredClone(document), { [key]: changed }),
    ),
  );
}

function replaceOneValue(
  documents: unknown[],
  replacements: fc.Arbitrary<unknown>,
) {
  return fc
    .tuple(fc.constantFrom(...documents), replacements)
    .chain(([document, replacement]) =>
      fc.constantFrom(...listReplacements(document, replacement)),
    )
    .map((document) => createJsonFile("export.json", document));
}

/** Resolves to null when the file is refused with a message for the user. */
function tryPreparePlan(harness: Harness, file: PickedFile) {
  return preparePlan(harness, file).catch((error: unknown) => {
    if (error instanceof ImportError) return null;
    throw error;
  });
}

test.each([
  ["spliced bytes", splicedFiles],
  [
    "a replaced backup value",
    replaceOneValue([VERSION_1_BACKUP], fc.jsonValue()),
  ],
  [
    "a replaced tracker value",
    replaceOneValue(Object.values(JSON_EXPORTS), fc.jsonValue()),
  ],
])(
  "a file with %s is previewed or refused without a write",
  async (_, files) => {
    const harness = await startLibrary(buildEntries(1, [-2, 1]));
    const countChangedRows = () =>
      harness.sqlite.selectRows("SELECT total_changes() AS count")[0].count;
    const expectedCount = countChangedRows();
    const setItem = jest.spyOn(harness.storage, "setItem");

    const property = fc.asyncProperty(files, async (file) => {
      await tryPreparePlan(harness, file);

      expect(countChangedRows()).toBe(expectedCount);
      expect(setItem).not.toHaveBeenCalled();
    });

    await fc.assert(property, { seed: 2027, numRuns: 100 });
  },
);

test.each(EXTREME_VALUES)(
  "an accepted backup that holds %j loses no mark and leaves the library restorable",
  async (value) => {
    const harness = await startLibrary(buildEntries(1, [-2, -1]));
    await markEpisodes(harness, 102);
    const initialBackup = await exportBackup(harness);

    for (const document of listReplacements(VERSION_1_BACKUP, value)) {
      const plan = await tryPreparePlan(
        harness,
        createJsonFile("backup.json", document),
      );
      if (!plan) continue;

      expect(await runPlan(harness, plan)).toMatchObject([
        { outcome: "merged" },
        { outcome: "merged" },
      ]);
      expect(listMarks(harness)).toContainEqual({
        episodeId: 102,
        watchedAt: NOW,
      });
      await expect(
        preparePlan(harness, await exportBackup(harness)),
      ).resolves.toBeDefined();

      await harness.services.settings.deleteAllData();
      await importFile(harness, initialBackup);
    }
  },
);
