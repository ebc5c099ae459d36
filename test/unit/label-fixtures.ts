import type { DatedEpisode, TimeContext } from "@/model";

export function createContext(now: string, timeZone = "UTC"): TimeContext {
  return { now: Date.parse(now), timeZone, uses12HourClock: false };
}

/** With `allDayDate`, the time is not announced and `airsAt` is a placeholder. */
export function createEpisode(
  airsAt: string,
  allDayDate: string | null = null,
): DatedEpisode {
  return {
    id: 101,
    showId: 1,
    showName: "Harbour Lights",
    posterUrl: null,
    colorIndex: 0,
    season: 1,
    number: 1,
    title: "Slack Water",
    runtimeMin: 42,
    isWatched: false,
    hasTimeOverride: false,
    airsAt: Date.parse(airsAt),
    allDayDate,
  };
}
