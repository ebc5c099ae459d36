import { strToU8, zipSync } from "fflate";

import { MAX_FILE_BYTE_COUNT } from "@/constants/import-limits";
import {
  createPickedFile,
  createTvTimeZip,
  createZip,
  TV_TIME_WATCHED_AT,
  type TvTimeShow,
} from "@/test/fixtures/imports";
import { readImportFiles } from "@/utils";

import { CSV_EXPORTS, JSON_EXPORTS, TRAKT_SHOW } from "./export-fixtures";
import { readErrorMessage, readHistory } from "./import-helpers";

const SHOWS_JSON = JSON.stringify(JSON_EXPORTS.tvTimeShows);

/** Field positions in the local and central headers of a zip entry. */
const HEADER_FIELDS = {
  flags: { localOffset: 6, centralOffset: 8, byteCount: 2 },
  compression: { localOffset: 8, centralOffset: 10, byteCount: 2 },
  originalSize: { localOffset: 22, centralOffset: 24, byteCount: 4 },
};

function patchFirstEntry(
  zip: Uint8Array,
  field: keyof typeof HEADER_FIELDS,
  value: number,
) {
  const { localOffset, centralOffset, byteCount } = HEADER_FIELDS[field];
  const bytes = Buffer.from(zip);
  bytes.writeUIntLE(value, localOffset, byteCount);
  bytes.writeUIntLE(
    value,
    bytes.indexOf("PK\x01\x02") + centralOffset,
    byteCount,
  );
  return bytes;
}

function createZipFile(bytes: Uint8Array) {
  return createPickedFile("export", bytes);
}

test("reads a TV Time zip that spans many chunks", async () => {
  const shows = Array.from({ length: 5000 }, (_, index): TvTimeShow => ({
    title: `Show ${index + 1}`,
    tvdbId: index + 1,
    watched: [[0, 1]],
  }));
  const history = await readHistory(createZipFile(createTvTimeZip(shows)));
  expect(history.shows).toHaveLength(5000);
  expect(history.shows.at(-1)).toMatchObject({
    tvdbId: 5000,
    watchedEpisodes: [{ season: 0, number: 1, watchedAt: TV_TIME_WATCHED_AT }],
  });
});

test("never inflates an account table", async () => {
  const zip = createZip({
    "user.csv": "id,mail",
    "followed_tv_show.csv": CSV_EXPORTS.followedShows.join("\n"),
  });
  // Inflating an entry with an unknown compression method would throw.
  const history = await readHistory(
    createZipFile(patchFirstEntry(zip, "compression", 77)),
  );
  expect(history).toMatchObject({ shows: [{ tvdbId: 910001 }], notes: [] });
});

test.each([
  "watched-history.json",
  "watched-history-12.json",
  "export/watched/history-1.json",
  "export\\Watched-History.json",
])("finds the Trakt history at %s", async (path) => {
  const zip = createZip({
    "watched-shows.json": JSON.stringify([{ plays: 1, show: TRAKT_SHOW }]),
    "lists-watchlist.json": "[]",
    [path]: JSON.stringify(JSON_EXPORTS.traktHistory),
  });
  expect(await readHistory(createZipFile(zip))).toMatchObject({
    shows: [{ watchedEpisodes: [{ season: 1, number: 2 }] }],
    notes: [],
  });
});

describe("a Cuelight backup", () => {
  const document = { format: "cuelight-backup", version: 1 };
  const text = JSON.stringify(document);
  const zip = createZip({
    "backups/cuelight-backup-2027-01-08.json": text,
    "__MACOSX/backups/._cuelight-backup-2027-01-08.json": "\x00\x05",
  });

  test.each([
    ["loose", text],
    ["zipped by macOS", zip],
  ])("is returned as parsed when %s", async (_, content) => {
    expect(
      await readImportFiles([createPickedFile("export", content)]),
    ).toEqual({ kind: "backup", document });
  });
});

describe("rejects a zip", () => {
  const zip = createZip({ "shows.json": SHOWS_JSON });

  test.each([
    [
      "with a password",
      patchFirstEntry(zip, "flags", 1).fill(0xff, 40, 52),
      "protected by a password",
    ],
    [
      "with AES encryption",
      patchFirstEntry(patchFirstEntry(zip, "flags", 1), "compression", 99),
      "protected by a password",
    ],
    [
      "that is truncated",
      zip.subarray(0, zip.length - 30),
      "damaged or incomplete zip",
    ],
    [
      "with corrupt data",
      Buffer.from(zip).fill(0xff, 40, 52),
      "damaged or incomplete zip",
    ],
    [
      "that understates a size",
      patchFirstEntry(zip, "originalSize", 10),
      "damaged or incomplete zip",
    ],
    [
      "that overstates a size",
      patchFirstEntry(zip, "originalSize", 5000),
      "damaged or incomplete zip",
    ],
    ["without entries", createZip({}), "holds no show history"],
    [
      "with only unknown entries",
      createZip({ "notes.txt": "a" }),
      "holds no show history",
    ],
  ])("%s", async (_, bytes, expected) => {
    expect(await readErrorMessage(createZipFile(bytes))).toContain(expected);
  });

  test("that declares an entry above the size limit", async () => {
    const storedZip = zipSync(
      { "shows.json": strToU8(SHOWS_JSON) },
      { level: 0 },
    );
    const bytes = patchFirstEntry(
      storedZip,
      "originalSize",
      MAX_FILE_BYTE_COUNT + 1,
    );
    expect(await readErrorMessage(createZipFile(bytes))).toContain(
      "“shows.json” is too large",
    );
  });
});
