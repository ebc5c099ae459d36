import type { DatedEpisode, TimeContext } from "@/model";

import { formatShortCode } from "./episode-label.util";
import {
  formatClockTime,
  formatDate,
  formatInlineDate,
} from "./time-format.util";
import { getLocalDate } from "./time-zone.util";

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

  if (first.allDayDate) {
    return `${subject} ${presentVerb} ${formatInlineDate(first.allDayDate, context)}`;
  }
  const verb = context.now > first.airsAt ? "aired" : presentVerb;
  return `${subject} ${verb} at ${formatClockTime(first.airsAt, context)}`;
}

export function formatNewDateText(
  episode: DatedEpisode,
  context: TimeContext,
): string {
  const date =
    episode.allDayDate ?? getLocalDate(episode.airsAt, context.timeZone);
  return `New date: ${episode.showName} ${formatShortCode(episode)} airs ${formatDate(date, context)}`;
}

export function appendReopenReminder(text: string): string {
  return `${text}. Open Cuelight to keep alerts coming.`;
}
