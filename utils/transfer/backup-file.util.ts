import { z } from "zod";

import { MAX_OVERRIDE_DAYS, MAX_OVERRIDE_HOURS } from "@/constants/limits";
import { SHOW_COLORS } from "@/constants/palette";
import {
  ALERT_MODES,
  type Backup,
  BACKUP_FORMAT,
  type BackupShow,
  ImportError,
  type Preferences,
  preferencesSchema,
  SHOW_STATUSES,
  type Timestamp,
  wallTimeSchema,
} from "@/model";

import { getWallClock } from "../time/time-zone.util";

const BACKUP_VERSION = 1;

// Outside this range `toISOString` writes a six-digit year, which `parseBackup` would refuse.
const MIN_TIMESTAMP = Date.parse("0000-01-01T00:00:00.000Z");
const MAX_TIMESTAMP = Date.parse("9999-12-31T23:59:59.999Z");

function isKnownTimeZone(timeZone: string): boolean {
  try {
    return getWallClock(0, timeZone).isValid();
  } catch {
    return false;
  }
}

const idSchema = z.int().positive();
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .pipe(z.number().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP));

const overrideBaseSchema = z.object({
  days: z.int().min(-MAX_OVERRIDE_DAYS).max(MAX_OVERRIDE_DAYS),
  timeZone: z.string().refine(isKnownTimeZone),
});
const timeOverrideSchema = z.discriminatedUnion("kind", [
  overrideBaseSchema.extend({
    kind: z.literal("shift"),
    hours: z.int().min(-MAX_OVERRIDE_HOURS).max(MAX_OVERRIDE_HOURS),
  }),
  overrideBaseSchema.extend({ kind: z.literal("fixed"), time: wallTimeSchema }),
]);

const episodeSchema = z.object({
  id: idSchema,
  season: z.int(),
  number: z.int().nullable(),
  title: z.string(),
  airstamp: timestampSchema.nullable(),
  airdate: z.iso.date().nullable(),
  isTimeAnnounced: z.boolean(),
  runtimeMin: z.int().nullable(),
  watchedAt: timestampSchema.nullable(),
});

const showSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z.enum(SHOW_STATUSES),
  network: z.string().nullable(),
  premiereYear: z.int().nullable(),
  posterUrl: z.string().nullable(),
  summaryHtml: z.string().nullable(),
  tvdbId: z.int().nullable(),
  imdbId: z.string().nullable(),
  colorIndex: z.int().min(0).lt(SHOW_COLORS.length),
  starredAt: timestampSchema,
  alertMode: z.enum(ALERT_MODES),
  timeOverride: timeOverrideSchema.nullable(),
  episodes: z.array(episodeSchema),
});

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  settings: preferencesSchema,
  shows: z.array(showSchema),
});

const newerVersionSchema = z.object({ version: z.int().gt(BACKUP_VERSION) });

export function parseBackup(document: unknown): Backup {
  if (newerVersionSchema.safeParse(document).success) {
    throw new ImportError(
      "This backup was made by a newer Cuelight. Update the app, then try again.",
    );
  }
  const result = backupSchema.safeParse(document);
  if (result.success) return result.data;
  const path = result.error.issues[0].path.join(".");
  throw new ImportError(
    `This backup is damaged: “${path}” is missing or not valid.`,
  );
}

function formatTimestamp(instant: Timestamp | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}

export function serializeBackupShow(show: BackupShow): string {
  return JSON.stringify({
    ...show,
    starredAt: formatTimestamp(show.starredAt),
    episodes: show.episodes.map((episode) => ({
      ...episode,
      airstamp: formatTimestamp(episode.airstamp),
      watchedAt: formatTimestamp(episode.watchedAt),
    })),
  });
}

/** Takes shows already serialized, so that a large library is never in memory as objects. */
export function serializeBackup(
  serializedShows: string[],
  preferences: Preferences,
  now: Timestamp,
): string {
  const header = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatTimestamp(now),
    credit:
      "Show and episode data from TVmaze (https://www.tvmaze.com), CC BY-SA 4.0",
    settings: preferencesSchema.parse(preferences),
  });
  return `${header.slice(0, -1)},"shows":[\n${serializedShows.join(",\n")}\n]}\n`;
}
