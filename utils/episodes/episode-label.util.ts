import type {
  EpisodeCode,
  EpisodeItem,
  OptionalAirTime,
  TimeContext,
} from "@/model";

import { joinDetails } from "../common/text.util";
import {
  formatAirTime,
  formatDate,
  formatInlineDate,
  getToday,
} from "../time/time-format.util";

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

/** "S02E05", for screens. */
export function formatCode({ season, number }: EpisodeCode): string {
  return `S${padNumber(season)}${number === null ? " Special" : `E${padNumber(number)}`}`;
}

/** "S2E5", for alerts and shortcuts. */
export function formatShortCode({ season, number }: EpisodeCode): string {
  return `S${season}${number === null ? " Special" : `E${number}`}`;
}

/** "season 2, episode 5", for screen readers. */
export function formatSpokenCode({ season, number }: EpisodeCode): string {
  return `season ${season}, ${number === null ? "special" : `episode ${number}`}`;
}

export function isSpoiler(
  episode: EpisodeItem,
  hidesSpoilers: boolean,
): boolean {
  return hidesSpoilers && !episode.isWatched;
}

export function getVisibleTitle(
  episode: EpisodeItem,
  hidesSpoilers: boolean,
): string {
  return isSpoiler(episode, hidesSpoilers) ? "Title hidden" : episode.title;
}

/** The air time as a row prints it, with its qualifiers. */
export function describeAirTime(
  episode: OptionalAirTime & { hasTimeOverride: boolean },
  context: TimeContext,
  formatDay = formatDate,
): string {
  if (episode.airsAt === null) return "No date yet";

  const { airsAt, allDayDate } = episode;
  const overrideNote =
    episode.hasTimeOverride && (allDayDate ? "your date" : "your time");
  const isFuture = airsAt > context.now;
  if (allDayDate && !isFuture && allDayDate >= getToday(context)) {
    return joinDetails(
      `due ${formatInlineDate(allDayDate, context)}`,
      overrideNote,
    );
  }
  return joinDetails(
    formatAirTime(episode, context, formatDay),
    allDayDate && isFuture && "time not announced",
    overrideNote,
  );
}

export function formatRuntime({ runtimeMin }: EpisodeItem): string | null {
  return runtimeMin ? `${runtimeMin} min` : null;
}
