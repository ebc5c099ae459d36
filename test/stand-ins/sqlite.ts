import { Database } from "node-sqlite3-wasm";

import type { SqlConnection, SqlParameters } from "@/model";

type NodeSqlConnection = SqlConnection & {
  /** Runs before each statement. A test throws from it to make the statement fail. */
  interceptStatement: (sql: string) => void;
  selectRows(sql: string): any[];
  close(): void;
};

/** expo-sqlite ignores a parameter that the statement does not name; this driver rejects it. */
function omitUnusedParameters(
  sql: string,
  parameters: SqlParameters,
): SqlParameters {
  const usedNames = new Set(sql.match(/\$\w+/g));
  const unboundName = [...usedNames].find(
    (name) => parameters[name] === undefined,
  );
  if (unboundName)
    throw new Error(`Parameter ${unboundName} is not bound in: ${sql}`);
  return Object.fromEntries(
    Object.entries(parameters).filter(([name]) => usedNames.has(name)),
  );
}

/** Real SQLite, in memory, behind expo-sqlite's method names. */
export function openNodeSqlite(): NodeSqlConnection {
  const database = new Database();
  // As on a phone, so that tests depend on the app's own pragma.
  database.exec("PRAGMA foreign_keys = OFF");

  const connection: NodeSqlConnection = {
    interceptStatement: () => undefined,
    async execAsync(sql) {
      connection.interceptStatement(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      connection.interceptStatement(sql);
      return database.run(sql, omitUnusedParameters(sql, parameters));
    },
    async getAllAsync<Row>(sql: string, parameters: SqlParameters) {
      connection.interceptStatement(sql);
      return database.all(sql, omitUnusedParameters(sql, parameters)) as Row[];
    },
    selectRows: (sql) => database.all(sql),
    close: () => database.close(),
  };
  return connection;
}
