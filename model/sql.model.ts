/** Named parameters, keyed with their `$` prefix. */
export type SqlParameters = Record<string, string | number | null>;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(
    sql: string,
    parameters: SqlParameters,
  ): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
};

type DatabaseOpenErrorKind = "locked" | "newerSchema";

export class DatabaseOpenError extends Error {
  readonly kind: DatabaseOpenErrorKind;

  constructor(kind: DatabaseOpenErrorKind, message: string) {
    super(message);
    this.name = "DatabaseOpenError";
    this.kind = kind;
  }
}
