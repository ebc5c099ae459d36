import ICAL from "ical.js";

import { MINUTE_MS } from "@/constants/durations";
import type { DatedEpisode, Timestamp } from "@/model";

import { joinDetails } from "../common/text.util";
import { formatCode, isSpoiler } from "../episodes/episode-label.util";
import { addDays } from "../time/time-zone.util";

const DEFAULT_RUNTIME_MINUTES = 30;

// RFC 5545 allows 75 bytes a line, and ical.js does not count a continuation's leading space.
ICAL.foldLength = 74;

/** A property in jCal form (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: string];

function createTextProperty(name: string, value: string): Property {
  // iCalendar text has no escape for control characters such as a carriage return.
  return [name, {}, "text", value.replace(/[\u0000-\u001f\u007f]+/g, " ")];
}

function createTimeProperty(name: string, instant: Timestamp): Property {
  return [
    name,
    {},
    "date-time",
    new Date(instant).toISOString().replace(/\.\d+/, ""),
  ];
}

function createSpanProperties({
  airsAt,
  allDayDate,
  runtimeMin,
}: DatedEpisode): Property[] {
  if (allDayDate) {
    return [
      ["dtstart", {}, "date", allDayDate],
      ["dtend", {}, "date", addDays(allDayDate, 1)],
    ];
  }
  const endsAt = airsAt + (runtimeMin || DEFAULT_RUNTIME_MINUTES) * MINUTE_MS;
  return [
    createTimeProperty("dtstart", airsAt),
    createTimeProperty("dtend", endsAt),
  ];
}

export function buildCalendar(
  episodes: DatedEpisode[],
  hidesSpoilers: boolean,
  now: Timestamp,
): string {
  const events = episodes.map((episode) => {
    const summary = joinDetails(
      `${episode.showName} ${formatCode(episode)}`,
      !isSpoiler(episode, hidesSpoilers) && episode.title,
    );
    const properties = [
      createTextProperty("uid", `episode-${episode.id}@cuelight`),
      createTimeProperty("dtstamp", now),
      ...createSpanProperties(episode),
      createTextProperty("summary", summary),
      createTextProperty(
        "description",
        "Episode data from TVmaze (CC BY-SA 4.0)",
      ),
      createTextProperty("transp", "TRANSPARENT"),
    ];
    return ["vevent", properties, []];
  });
  const header = [
    createTextProperty("version", "2.0"),
    createTextProperty("prodid", "-//Cuelight//Upcoming episodes//EN"),
  ];
  return ICAL.stringify(["vcalendar", header, events]);
}
