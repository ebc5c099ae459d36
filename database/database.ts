import PQueue from "p-queue";

import type { SqlConnection } from "@/model";

import { MIGRATIONS, readSchemaVersion } from "./migrations";

export type SqlTask<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs one task at a time on the one connection, because SQLite would make
 * concurrent statements part of whichever transaction is open.
 */
export type Database = {
  runQuery<Result>(task: SqlTask<Result>): Promise<Result>;
  runTransaction<Result>(task: SqlTask<Result>): Promise<Result>;
};

async function runInTransaction<Result>(
  sql: SqlConnection,
  task: SqlTask<Result>,
): Promise<Result> {
  await sql.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

export async function openDatabase(
  sql: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const storedVersion = await readSchemaVersion(sql, migrations.length);
  await sql.execAsync(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -16000;
  `);
  for (
    let version = storedVersion + 1;
    version <= migrations.length;
    version++
  ) {
    await runInTransaction(sql, () =>
      sql.execAsync(
        `${migrations[version - 1]}; PRAGMA user_version = ${version}`,
      ),
    );
  }

  const queue = new PQueue({ concurrency: 1 });
  return {
    runQuery: (task) => queue.add(() => task(sql)),
    runTransaction: (task) => queue.add(() => runInTransaction(sql, task)),
  };
}
