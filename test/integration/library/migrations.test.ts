import { openDatabase } from "@/database/database";
import { MIGRATIONS } from "@/database/migrations";
import {
  buildEntries,
  listMarkedIds,
  listToWatchIds,
  markEpisodes,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

const ADD_COLUMN = "ALTER TABLE show ADD COLUMN note TEXT DEFAULT 'none'";
const DELETE_THEN_FAIL = "DELETE FROM watch_mark; DROP TABLE missing_table";

let harness: Harness;

beforeEach(async () => {
  harness = await startLibrary(buildEntries(1, [-2, -1]));
  await markEpisodes(harness, 101);
});

function getSchemaVersion() {
  return harness.sqlite.selectRows("PRAGMA user_version")[0].user_version;
}

test("a later migration runs once and keeps the data", async () => {
  await openDatabase(harness.sqlite, [...MIGRATIONS, ADD_COLUMN]);
  await openDatabase(harness.sqlite, [...MIGRATIONS, ADD_COLUMN]);

  expect(harness.sqlite.selectRows("SELECT id, note FROM show")).toEqual([
    { id: 1, note: "none" },
  ]);
  expect(await listToWatchIds(harness)).toEqual([102]);
});

test("a failing migration rolls back to the last one that succeeded", async () => {
  await expect(
    openDatabase(harness.sqlite, [...MIGRATIONS, ADD_COLUMN, DELETE_THEN_FAIL]),
  ).rejects.toThrow("missing_table");

  expect(getSchemaVersion()).toBe(MIGRATIONS.length + 1);
  expect(listMarkedIds(harness)).toEqual([101]);
});

test("a newer schema is refused after reading only its version", async () => {
  await openDatabase(harness.sqlite, [...MIGRATIONS, ADD_COLUMN]);
  const statements: string[] = [];
  harness.sqlite.interceptStatement = (statement) => statements.push(statement);

  await expect(harness.restartServices()).rejects.toMatchObject({
    kind: "newerSchema",
  });

  expect(statements).toEqual(["PRAGMA user_version"]);
});
