import { openDatabaseAsync } from "expo-sqlite";

import { DatabaseOpenError, type SqlConnection } from "@/model";

/** How a browser refuses a database file that another tab holds. */
const LOCKED_FILE_PATTERN = /NoModificationAllowedError|Invalid VFS state/;

export async function openSqliteConnection(
  fileName: string,
): Promise<SqlConnection> {
  try {
    // On Android, garbage collection can close a connection that is shared.
    return await openDatabaseAsync(fileName, { useNewConnection: true });
  } catch (error) {
    if (!LOCKED_FILE_PATTERN.test(String(error))) throw error;
    throw new DatabaseOpenError(
      "locked",
      `${fileName} is held by another connection`,
    );
  }
}
