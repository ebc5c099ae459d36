// The expected alerts, computed without the app's rules.

import type { AlertMode, Preferences, TimeOverride } from "@/model";
import type { TvmazeEpisode } from "@/test/catalogue/builders";

import {
  DAY_MS,
  findInstant,
  HOUR_MS,
  MINUTE_MS,
  parseTime,
  readWallClock,
  skipQuietHours,
} from "./reference-time";

export type KnownShow = {
  id: number;
  episodes: TvmazeEpisode[];
  alertMode: AlertMode;
  timeOverride: TimeOverride | null;
  /** The air times whose alert has been delivered. */
  alertedAirTimes: Set<number>;
  /** When the show gained a date, until its notice is delivered or lapses. */
  datedAt: number | null;
};

/** What the app was last told by the catalogue, the user and the device. */
export type KnownState = {
  shows: Map<number, KnownShow>;
  markedIds: Set<number>;
  preferences: Omit<Preferences, "hidesSpoilers" | "uses12HourClock">;
  timeZone: string;
};

export type Airing = { episode: TvmazeEpisode; airsAt: number };
export type ExpectedAlert = {
  show: KnownShow;
  fireAt: number;
  airings: Airing[];
};

function computeAirsAt(episode: TvmazeEpisode, override: TimeOverride | null) {
  const airstamp = Date.parse(episode.airstamp);
  if (!override) return airstamp;
  const { days, timeZone } = override;
  const hasTime = episode.airtime !== "";
  const wallClock = readWallClock(airstamp, timeZone);

  if (override.kind === "fixed") {
    const midnight = hasTime
      ? wallClock - (wallClock % DAY_MS)
      : Date.parse(episode.airdate);
    const arrival = midnight + days * DAY_MS + parseTime(override.time);
    return findInstant(arrival, timeZone);
  }
  const shifted =
    days === 0 ? airstamp : findInstant(wallClock + days * DAY_MS, timeZone);
  return shifted + (hasTime ? override.hours * HOUR_MS : 0);
}

/** The dated episodes that the user can see, in air order. */
export function listAirings(state: KnownState, show: KnownShow): Airing[] {
  return show.episodes
    .filter(({ airstamp }) => airstamp !== null)
    .filter(({ number }) => number !== null || !state.preferences.hidesSpecials)
    .map((episode) => ({
      episode,
      airsAt: computeAirsAt(episode, show.timeOverride),
    }))
    .sort((left, right) => left.airsAt - right.airsAt);
}

function isPremiere({ season, number }: TvmazeEpisode, show: KnownShow) {
  const isEarlier = (other: TvmazeEpisode) =>
    other.season === season && other.number !== null && other.number < number;
  return number !== null && !show.episodes.some(isEarlier);
}

export function listAlertableAirings(state: KnownState, show: KnownShow) {
  if (!state.preferences.notificationsOn || show.alertMode === "muted")
    return [];
  return listAirings(state, show).filter(
    ({ episode }) =>
      !state.markedIds.has(episode.id) &&
      (show.alertMode === "all" || isPremiere(episode, show)),
  );
}

/** Every air-time alert still to come, with no limit on their number. */
export function listExpectedAlerts(state: KnownState, now: number) {
  const { preferences, timeZone } = state;
  return [...state.shows.values()].flatMap((show) => {
    const alerts = new Map<number, ExpectedAlert>();
    for (const airing of listAlertableAirings(state, show)) {
      const isTooOldToBeHeld = airing.airsAt < now - 3 * DAY_MS;
      if (isTooOldToBeHeld || show.alertedAirTimes.has(airing.airsAt)) continue;
      const dueAt = airing.airsAt - preferences.leadMinutes * MINUTE_MS;
      const fireAt = skipQuietHours(dueAt, preferences, timeZone);
      if (fireAt <= now) continue;
      const airings = [...(alerts.get(fireAt)?.airings ?? []), airing];
      alerts.set(fireAt, { show, fireAt, airings });
    }
    return [...alerts.values()];
  });
}
