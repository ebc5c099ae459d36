// SQL that several queries share, so that each rule is written once.
// `$now` and `$hidesSpecials` are bound by `bindScope`.

import { DAY_MS } from "@/constants/durations";
import { TO_WATCH_LOOKBACK_DAYS } from "@/constants/limits";
import type { LibraryScope, SqlParameters } from "@/model";

export const IS_VISIBLE = "(episode.number IS NOT NULL OR NOT $hidesSpecials)";
export const HAS_AIRED = "episode.airsAt <= $now";
export const IS_UPCOMING = `episode.airsAt > $now AND ${IS_VISIBLE}`;
export const IS_WATCHED = "(episode.id IN (SELECT episodeId FROM watch_mark))";
export const IS_UNWATCHED = `${HAS_AIRED} AND ${IS_VISIBLE} AND NOT ${IS_WATCHED}`;
export const IS_TO_WATCH = `episode.airsAt >= show.starredAt - ${TO_WATCH_LOOKBACK_DAYS * DAY_MS} AND ${IS_UNWATCHED}`;

const IS_PREMIERE = `episode.number = (
  SELECT min(sibling.number) FROM episode AS sibling
  WHERE sibling.showId = episode.showId AND sibling.season = episode.season)`;
export const IS_ALERTABLE = `${IS_VISIBLE} AND NOT ${IS_WATCHED}
  AND (show.alertMode = 'all' OR (show.alertMode = 'premieres' AND ${IS_PREMIERE}))`;

/** The order of one show's episodes. */
export const VIEWING_ORDER =
  "episode.airsAt, episode.season, episode.number, episode.id";

export const SHOW_IDENTITY_COLUMNS =
  "show.id AS showId, show.name AS showName, show.posterUrl, show.colorIndex";

export const EPISODE_COLUMNS = `${SHOW_IDENTITY_COLUMNS},
  episode.id, episode.season, episode.number, episode.title, episode.runtimeMin,
  episode.airsAt, episode.allDayDate,
  ${IS_WATCHED} AS isWatched, show.timeOverride IS NOT NULL AS hasTimeOverride`;

export function bindScope({ now, hidesSpecials }: LibraryScope): SqlParameters {
  return { $now: now, $hidesSpecials: Number(hidesSpecials) };
}
