import { MINUTE_MS, SECOND_MS } from "@/constants/durations";
import { MAX_PENDING_ALERTS } from "@/constants/limits";
import type {
  AlertKind,
  DatedEpisode,
  FiredAlert,
  PlannedAlert,
  Preferences,
  Timestamp,
} from "@/model";

import { groupItems } from "../common/collection.util";
import {
  appendReopenReminder,
  formatAiringText,
  formatNewDateText,
} from "./alert-text.util";
import { computeFireAt, deferPastQuietHours } from "./alert-time.util";

/** The operating system rejects a trigger date that has already passed. */
const NOTICE_DELAY_MS = 30 * SECOND_MS;

export type AlertPlanInput = {
  /** Unwatched episodes that their show's alert mode allows, by ascending air time. */
  episodes: DatedEpisode[];
  /** For each show that gained a date, its first such episode. */
  notices: (DatedEpisode & { createdAt: Timestamp })[];
  firedAlerts: FiredAlert[];
  preferences: Preferences;
  timeZone: string;
  now: Timestamp;
};

type AlertPlan = {
  alerts: PlannedAlert[];
  /** True when no episode that airs after those given could change `alerts`. */
  isSaturated: boolean;
};

type AlertDraft = {
  kind: PlannedAlert["kind"];
  fireAt: Timestamp;
  episodes: DatedEpisode[];
};

export function createNotificationId(
  kind: AlertKind,
  episodeId: number | null,
): string {
  return episodeId === null ? kind : `${kind}-${episodeId}`;
}

function draftAiringAlerts({
  episodes,
  firedAlerts,
  preferences,
  timeZone,
  now,
}: AlertPlanInput): AlertDraft[] {
  const firedKeys = new Set(
    firedAlerts.map(({ showId, airsAt }) => `${showId}:${airsAt}`),
  );
  const entries = episodes
    .filter(({ showId, airsAt }) => !firedKeys.has(`${showId}:${airsAt}`))
    .map((episode) => ({
      episode,
      fireAt: computeFireAt(episode.airsAt, preferences, timeZone),
    }))
    .filter(({ fireAt }) => fireAt > now);
  const groups = groupItems(
    entries,
    ({ episode, fireAt }) => `${episode.showId}:${fireAt}`,
  );

  return [...groups.values()].map((group) => ({
    kind: "airing",
    fireAt: group[0].fireAt,
    episodes: group.map(({ episode }) => episode),
  }));
}

function draftNewDateAlerts({
  notices,
  preferences,
  timeZone,
  now,
}: AlertPlanInput): AlertDraft[] {
  return notices.flatMap((notice) => {
    const isOverdue = notice.createdAt + NOTICE_DELAY_MS <= now;
    const earliestAt = (isOverdue ? now : notice.createdAt) + NOTICE_DELAY_MS;
    const fireAt = deferPastQuietHours(earliestAt, preferences, timeZone);
    return fireAt < notice.airsAt
      ? [{ kind: "newDate", fireAt, episodes: [notice] }]
      : [];
  });
}

function completeDraft(
  { kind, fireAt, episodes }: AlertDraft,
  { preferences, timeZone }: AlertPlanInput,
): PlannedAlert {
  const [first] = episodes;
  const context = {
    now: fireAt,
    timeZone,
    uses12HourClock: preferences.uses12HourClock,
  };
  return {
    notificationId: createNotificationId(kind, first.id),
    kind,
    showId: first.showId,
    episodeId: first.id,
    airTimes: [...new Set(episodes.map(({ airsAt }) => airsAt))],
    fireAt,
    text:
      kind === "airing"
        ? formatAiringText(episodes, context)
        : formatNewDateText(first, context),
  };
}

export function planAlerts(input: AlertPlanInput): AlertPlan {
  const drafts = [
    ...draftAiringAlerts(input),
    ...draftNewDateAlerts(input),
  ].sort((left, right) => left.fireAt - right.fireAt);
  const alerts = drafts
    .slice(0, MAX_PENDING_ALERTS)
    .map((draft) => completeDraft(draft, input));
  if (drafts.length <= MAX_PENDING_ALERTS)
    return { alerts, isSaturated: false };

  const lastAlert = alerts[alerts.length - 1];
  lastAlert.text = appendReopenReminder(lastAlert.text);

  const lastAirsAt = input.episodes.at(-1)?.airsAt ?? -Infinity;
  const earliestLaterFireAt =
    lastAirsAt - input.preferences.leadMinutes * MINUTE_MS;
  return { alerts, isSaturated: earliestLaterFireAt > lastAlert.fireAt };
}
