import type { DatedEpisode, Shortcut, TimeContext } from "@/model";

import {
  formatDateTime,
  formatWeekdayOrDate,
  getListedDate,
} from "../time/time-format.util";
import { formatShortCode } from "./episode-label.util";

const MIN_NAME_LENGTH = 8;

/** An all-day date can be yesterday's, whose weekday would read as six days ahead. */
function formatShortcutTime(
  episode: DatedEpisode,
  context: TimeContext,
): string {
  return episode.allDayDate
    ? formatWeekdayOrDate(getListedDate(episode, context), context)
    : formatDateTime(episode.airsAt, context, formatWeekdayOrDate);
}

export function buildShortcuts(
  episodes: DatedEpisode[],
  context: TimeContext,
): Shortcut[] {
  if (episodes.length === 0)
    return [{ name: "Search shows", detail: null, route: "/search" }];
  return episodes.map((episode) => ({
    name: episode.showName,
    detail: `${formatShortCode(episode)} ${formatShortcutTime(episode, context)}`,
    route: `/episode/${episode.id}`,
  }));
}

/** "Show – S1E2 Tue 21:00". To approach `maxLength`, shortens the name and keeps the time. */
export function formatShortcutTitle(
  { name, detail }: Shortcut,
  maxLength = Infinity,
): string {
  if (detail === null) return name;
  const suffix = ` – ${detail}`;
  const nameLength = Math.max(MIN_NAME_LENGTH, maxLength - suffix.length);
  const characters = [...name];
  if (characters.length <= nameLength) return name + suffix;
  return `${characters
    .slice(0, nameLength - 1)
    .join("")
    .trimEnd()}…${suffix}`;
}
