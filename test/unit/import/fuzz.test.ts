import * as fc from "fast-check";
import { strToU8 } from "fflate";

import { ImportError } from "@/model";
import { createPickedFile, createTvTimeZip } from "@/test/fixtures/imports";
import { readImportFiles } from "@/utils";

import { CSV_EXPORTS, JSON_EXPORTS } from "./export-fixtures";

const CSV_TEXTS = Object.values(CSV_EXPORTS).map((lines) => lines.join("\n"));
const JSON_TEXTS = Object.values(JSON_EXPORTS).map((document) =>
  JSON.stringify(document),
);
const ZIP = createTvTimeZip([
  { title: "Salt Road", tvdbId: 1, watched: [[1, 1]] },
]);

function mutateBytes(originals: Uint8Array[]) {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });
  return fc
    .tuple(fc.constantFrom(...originals), edits)
    .map(([original, changes]) => {
      const bytes = original.slice();
      for (const [offset, value] of changes)
        bytes[offset % bytes.length] = value;
      return bytes;
    });
}

const csvWithReplacedCell = fc
  .tuple(
    fc.constantFrom(...CSV_TEXTS),
    fc.nat(),
    fc.oneof(fc.string(), fc.stringMatching(/^[\d/.:T -]*$/)),
  )
  .map(([text, index, replacement]) => {
    const cells = text.split(",");
    cells[index % cells.length] = replacement;
    return cells.join(",");
  });

const jsonWithReplacedValue = fc
  .tuple(fc.constantFrom(...JSON_TEXTS), fc.nat(20), fc.jsonValue())
  .map(([text, targetIndex, replacement]) => {
    let index = 0;
    return JSON.stringify(
      JSON.parse(text, (_, value) =>
        index++ === targetIndex ? replacement : value,
      ),
    );
  });

test.each<[string, fc.Arbitrary<string | Uint8Array>]>([
  ["random bytes", fc.uint8Array()],
  ["random JSON", fc.json()],
  [
    "a mutated text export",
    mutateBytes([...CSV_TEXTS, ...JSON_TEXTS].map((text) => strToU8(text))),
  ],
  ["a mutated zip", mutateBytes([ZIP])],
  ["a replaced CSV cell", csvWithReplacedCell],
  ["a replaced JSON value", jsonWithReplacedValue],
])("resolves or rejects with ImportError for %s", async (_, contents) => {
  const property = fc.asyncProperty(contents, async (content) => {
    const outcome = await readImportFiles([
      createPickedFile("export", content),
    ]).then(
      ({ kind }) => kind,
      (error: unknown) => (error instanceof ImportError ? "rejected" : error),
    );
    expect(["history", "backup", "rejected"]).toContain(outcome);
  });
  await fc.assert(property, { seed: 19, numRuns: 500 });
});
