import type { DatedEpisode, IsoDate, TimeContext } from "@/model";

import { formatShortCode } from "../episodes/episode-label.util";
import {
  formatClockTime,
  formatDate,
  formatInlineDate,
} from "../time/time-format.util";
import { getLocalDate } from "../time/time-zone.util";

function getAirDate(episode: DatedEpisode, { timeZone }: TimeContext): IsoDate {
  return episode.allDayDate ?? getLocalDate(episode.airsAt, timeZone);
}

/** `context.now` is the time at which the alert fires. */
export function formatAiringText(
  episodes: DatedEpisode[],
  context: TimeContext,
): string {
  const [first] = episodes;
  const otherCount = episodes.length - 1;
  const others = otherCount > 0 ? ` and ${otherCount} more` : "";
  const subject = `${first.showName} ${formatShortCode(first)}${others}`;
  const presentVerb = otherCount > 0 ? "air" : "airs";

  // A clock time would read as the time of every episode in the alert.
  if (episodes.some(({ allDayDate }) => allDayDate !== null)) {
    return `${subject} ${presentVerb} ${formatInlineDate(getAirDate(first, context), context)}`;
  }
  const verb = context.now > first.airsAt ? "aired" : presentVerb;
  return `${subject} ${verb} at ${formatClockTime(first.airsAt, context)}`;
}

export function formatNewDateText(
  episode: DatedEpisode,
  context: TimeContext,
): string {
  const date = getAirDate(episode, context);
  return `New date: ${episode.showName} ${formatShortCode(episode)} airs ${formatDate(date, context)}`;
}

export function appendReopenReminder(text: string): string {
  return `${text}. Open Cuelight to keep alerts coming.`;
}
