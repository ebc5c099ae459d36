import type { PendingAlert } from "@/test/stand-ins/alert-scheduler";

import {
  type ExpectedAlert,
  type KnownShow,
  type KnownState,
  listAlertableAirings,
  listExpectedAlerts,
} from "./reference-plan";
import {
  formatTime,
  isQuiet,
  MINUTE_MS,
  readWallClock,
  skipQuietHours,
} from "./reference-time";
import type { ReportViolation } from "./report";

const PENDING_LIMIT = 50;

function isAboutShow({ episodeId }: PendingAlert, show: KnownShow) {
  return show.episodes.some(({ id }) => id === episodeId);
}

function isSameAlert(pending: PendingAlert, expected: ExpectedAlert) {
  return (
    pending.kind === "airing" &&
    pending.fireAt === expected.fireAt &&
    expected.airings.some(({ episode }) => episode.id === pending.episodeId)
  );
}

/** An alert due before this time must be pending. */
function getWindowEnd(pending: PendingAlert[]) {
  return pending.length < PENDING_LIMIT ? Infinity : pending.at(-1)!.fireAt;
}

/** Compares the scheduler's alerts with the reference plan. */
export function createAlertChecker(
  state: KnownState,
  reportViolation: ReportViolation,
) {
  let expectedAlerts: ExpectedAlert[] = [];

  function findShow(alert: PendingAlert) {
    return [...state.shows.values()].find((show) => isAboutShow(alert, show));
  }

  function checkText({ text }: PendingAlert, { show, airings }: ExpectedAlert) {
    const [{ airsAt }] = airings;
    const hasTime =
      show.timeOverride?.kind === "fixed" ||
      airings.every(({ episode }) => episode.airtime !== "");
    const expectedTime = hasTime
      ? formatTime(readWallClock(airsAt, state.timeZone))
      : undefined;
    const otherCount = Number(text.match(/and (\d+) more/)?.[1] ?? 0);
    if (
      text.match(/\d\d:\d\d/)?.[0] !== expectedTime ||
      otherCount !== airings.length - 1
    )
      reportViolation("wrongText", text);
  }

  function checkAiringAlerts(pending: PendingAlert[]) {
    const unmatched = new Set(expectedAlerts);
    for (const alert of pending.filter(({ kind }) => kind === "airing")) {
      const expected = expectedAlerts.find((item) => isSameAlert(alert, item));
      if (expected && unmatched.delete(expected)) checkText(alert, expected);
      else reportViolation("extraAlert", alert.text);
    }
    for (const { fireAt, airings } of unmatched) {
      if (fireAt < getWindowEnd(pending))
        reportViolation("missedAlert", `episode ${airings[0].episode.id}`);
    }
  }

  /** Null when the notice has lapsed: it has no episode, or would follow the episode. */
  function getNoticeDeadline(show: KnownShow, datedAt: number, now: number) {
    const dueAt = Math.max(now, datedAt) + MINUTE_MS - 1;
    const deadline = skipQuietHours(dueAt, state.preferences, state.timeZone);
    const airing = listAlertableAirings(state, show).find(
      ({ airsAt }) => airsAt > datedAt,
    );
    return airing && deadline < airing.airsAt ? deadline : null;
  }

  function checkNotices(pending: PendingAlert[], now: number) {
    const unmatched = new Set(
      [...state.shows.values()].filter(({ datedAt }) => datedAt !== null),
    );
    for (const notice of pending.filter(({ kind }) => kind === "newDate")) {
      const show = findShow(notice);
      if (!show || !unmatched.delete(show))
        reportViolation("extraAlert", notice.text);
    }
    for (const show of unmatched) {
      const deadline = getNoticeDeadline(show, show.datedAt!, now);
      if (deadline === null) show.datedAt = null;
      else if (deadline < getWindowEnd(pending))
        reportViolation("missedAlert", `new date of show ${show.id}`);
    }
  }

  return {
    checkPendingCount({ length }: PendingAlert[]) {
      if (length > PENDING_LIMIT)
        reportViolation("overLimit", `${length} pending alerts`);
    },
    checkPendingAlerts(pending: PendingAlert[], now: number) {
      expectedAlerts = listExpectedAlerts(state, now);
      checkAiringAlerts(pending);
      checkNotices(pending, now);
      for (const { fireAt, text } of pending) {
        if (isQuiet(fireAt, state.preferences, state.timeZone))
          reportViolation("quietHours", text);
      }
    },
    /** After this, the same alert pending again is an `extraAlert`. */
    recordDelivery(alert: PendingAlert) {
      const show = findShow(alert);
      if (!show) return;
      if (alert.kind === "newDate") show.datedAt = null;
      const expected = expectedAlerts.find((item) => isSameAlert(alert, item));
      for (const { airsAt } of expected?.airings ?? [])
        show.alertedAirTimes.add(airsAt);
    },
  };
}
