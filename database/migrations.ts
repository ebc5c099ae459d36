import { DatabaseOpenError, type SqlConnection } from "@/model";

const INITIAL_SCHEMA = `
  CREATE TABLE show (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    foldedName TEXT NOT NULL,
    status TEXT NOT NULL,
    network TEXT,
    premiereYear INTEGER,
    posterUrl TEXT,
    tvdbId INTEGER,
    imdbId TEXT,
    colorIndex INTEGER NOT NULL,
    starredAt INTEGER NOT NULL,
    alertMode TEXT NOT NULL,
    timeOverride TEXT,
    lastFetchedAt INTEGER,
    lastCheckedAt INTEGER,
    recordFetchedAt INTEGER,
    unlistedAt INTEGER,
    summaryHtml TEXT
  );
  CREATE INDEX show_by_name ON show (foldedName);
  CREATE INDEX show_by_star_time ON show (starredAt);
  CREATE INDEX show_by_color ON show (colorIndex);

  CREATE TABLE episode (
    id INTEGER PRIMARY KEY,
    showId INTEGER NOT NULL REFERENCES show (id) ON DELETE CASCADE,
    season INTEGER NOT NULL,
    number INTEGER,
    title TEXT NOT NULL,
    airstamp INTEGER,
    airdate TEXT,
    isTimeAnnounced INTEGER NOT NULL,
    runtimeMin INTEGER,
    airsAt INTEGER,
    allDayDate TEXT,
    summaryHtml TEXT
  );
  CREATE INDEX episode_by_time ON episode (airsAt, showId, season, number);
  CREATE INDEX episode_by_show ON episode (showId, airsAt, season, number, id, runtimeMin);
  CREATE INDEX special_episode ON episode (id) WHERE number IS NULL;
  CREATE INDEX episode_by_season ON episode (showId, season, airsAt, number);

  CREATE TABLE watch_mark (
    episodeId INTEGER PRIMARY KEY REFERENCES episode (id) ON DELETE CASCADE,
    showId INTEGER NOT NULL,
    watchedAt INTEGER NOT NULL
  );
  CREATE INDEX watch_mark_by_show ON watch_mark (showId);
  CREATE INDEX watch_mark_by_time ON watch_mark (watchedAt, showId);

  CREATE TRIGGER move_mark_with_episode AFTER UPDATE OF showId ON episode
  WHEN NEW.showId != OLD.showId BEGIN
    UPDATE watch_mark SET showId = NEW.showId WHERE episodeId = NEW.id;
  END;

  -- No foreign key: a row must outlive its show until the alert is cancelled.
  CREATE TABLE scheduled_alert (
    notificationId TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    showId INTEGER NOT NULL,
    episodeId INTEGER NOT NULL,
    airTimes TEXT NOT NULL,
    fireAt INTEGER NOT NULL,
    text TEXT NOT NULL,
    isConfirmed INTEGER NOT NULL
  );

  CREATE TABLE fired_alert (
    showId INTEGER NOT NULL REFERENCES show (id) ON DELETE CASCADE,
    airsAt INTEGER NOT NULL,
    PRIMARY KEY (showId, airsAt)
  );

  CREATE TABLE date_notice (
    showId INTEGER PRIMARY KEY REFERENCES show (id) ON DELETE CASCADE,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE show_progress (
    showId INTEGER PRIMARY KEY REFERENCES show (id) ON DELETE CASCADE,
    isStale INTEGER NOT NULL DEFAULT 1,
    hidesSpecials INTEGER,
    lastAiredAt INTEGER,
    nextAirsAt INTEGER,
    nextAllDayDate TEXT,
    nextUnwatchedId INTEGER,
    airedCount INTEGER,
    watchedCount INTEGER,
    toWatchCount INTEGER,
    watchedMinutes INTEGER,
    remainingMinutes INTEGER
  );
  CREATE TRIGGER create_progress AFTER INSERT ON show BEGIN
    INSERT INTO show_progress (showId) VALUES (NEW.id);
  END;
  CREATE TRIGGER invalidate_on_star_time AFTER UPDATE OF starredAt ON show
  WHEN NEW.starredAt != OLD.starredAt BEGIN
    UPDATE show_progress SET isStale = 1 WHERE showId = NEW.id;
  END;
  ${["episode", "watch_mark"]
    .map(
      (table) => `
  CREATE TRIGGER invalidate_on_${table}_insert AFTER INSERT ON ${table} BEGIN
    UPDATE show_progress SET isStale = 1 WHERE showId = NEW.showId AND NOT isStale;
  END;
  CREATE TRIGGER invalidate_on_${table}_update AFTER UPDATE ON ${table} BEGIN
    UPDATE show_progress SET isStale = 1 WHERE showId IN (OLD.showId, NEW.showId) AND NOT isStale;
  END;
  CREATE TRIGGER invalidate_on_${table}_delete AFTER DELETE ON ${table} BEGIN
    UPDATE show_progress SET isStale = 1 WHERE showId = OLD.showId AND NOT isStale;
  END;`,
    )
    .join("")}
`;

/** Migration N is at index N - 1. Append only: never edit one that was released. */
export const MIGRATIONS = [INITIAL_SCHEMA];

export async function readSchemaVersion(
  sql: SqlConnection,
  latestVersion: number,
): Promise<number> {
  const [{ user_version: version }] = await sql.getAllAsync<{
    user_version: number;
  }>("PRAGMA user_version", {});
  if (version > latestVersion) {
    throw new DatabaseOpenError(
      "newerSchema",
      `user_version ${version} is above the latest migration, ${latestVersion}`,
    );
  }
  return version;
}
