import { DAY_MS, HOUR_MS, SECOND_MS } from "@/constants/durations";
import { MAX_PENDING_ALERTS } from "@/constants/limits";
import {
  deleteDateNotices,
  deleteDateNoticesExcept,
  listNoticeEpisodes,
} from "@/database/date-notice.table";
import {
  deleteFiredAlertsBefore,
  insertFiredAlerts,
  listFiredAlerts,
} from "@/database/fired-alert.table";
import { listUpcomingEpisodes } from "@/database/queries/upcoming.query";
import {
  deleteScheduledAlerts,
  listScheduledAlerts,
} from "@/database/scheduled-alert.table";
import type {
  PlannedAlert,
  ScheduledAlert,
  SqlConnection,
  Timestamp,
} from "@/model";
import { type AlertPlanInput, planAlerts } from "@/utils";

/** An alert this close may fire while it is being replaced, so it counts as fired. */
const FIRING_MARGIN_MS = 5 * SECOND_MS;
/** Quiet hours last under a day, plus any clock change. */
const MAX_DEFERRAL_MS = 26 * HOUR_MS;
const FIRED_RECORD_RETENTION_MS = 7 * DAY_MS;

type PlanOptions = Pick<AlertPlanInput, "preferences" | "timeZone" | "now">;

/** Moves the alerts that have fired into the fired record, and returns the rest. */
export async function archiveFiredAlerts(
  sql: SqlConnection,
  now: Timestamp,
): Promise<ScheduledAlert[]> {
  const stored = await listScheduledAlerts(sql);
  const fired = stored.filter(({ fireAt }) => fireAt <= now + FIRING_MARGIN_MS);
  if (fired.length === 0) return stored;

  const firedAirings = fired
    .filter(({ kind }) => kind === "airing")
    .flatMap(({ showId, airTimes }) =>
      airTimes.map((airsAt) => ({ showId, airsAt })),
    );
  await insertFiredAlerts(sql, firedAirings);
  await deleteFiredAlertsBefore(sql, now - FIRED_RECORD_RETENTION_MS);
  await deleteDateNotices(
    sql,
    fired.filter(({ kind }) => kind === "newDate"),
  );
  await deleteScheduledAlerts(sql, fired);
  return stored.filter((alert) => !fired.includes(alert));
}

/** Reads only as many episodes as it takes to fill the alert window. */
async function planFromNearestEpisodes(
  sql: SqlConnection,
  notices: AlertPlanInput["notices"],
  options: PlanOptions,
): Promise<PlannedAlert[]> {
  const firedAlerts = await listFiredAlerts(sql);
  // An episode that has aired can still have a deferred alert. Around a clock
  // change, that is so even when `now` is outside quiet hours.
  const scope = {
    now: options.now - MAX_DEFERRAL_MS,
    hidesSpecials: options.preferences.hidesSpecials,
  };

  for (let limit = 2 * MAX_PENDING_ALERTS; ; limit *= 3) {
    const episodes = await listUpcomingEpisodes(sql, scope, {
      limit,
      onlyAlertable: true,
    });
    const plan = planAlerts({ ...options, episodes, notices, firedAlerts });
    if (plan.isSaturated || episodes.length < limit) return plan.alerts;
  }
}

export async function loadPlan(
  sql: SqlConnection,
  isEnabled: boolean,
  options: PlanOptions,
): Promise<PlannedAlert[]> {
  if (!isEnabled) {
    await deleteDateNoticesExcept(sql, []);
    return [];
  }
  const notices = await listNoticeEpisodes(sql, {
    now: options.now,
    hidesSpecials: options.preferences.hidesSpecials,
  });
  const alerts = await planFromNearestEpisodes(sql, notices, options);
  // A notice waits only for a free slot. Any other would be stale by the time it was sent.
  const keptNotices =
    alerts.length < MAX_PENDING_ALERTS
      ? alerts.filter(({ kind }) => kind === "newDate")
      : notices;
  await deleteDateNoticesExcept(
    sql,
    keptNotices.map(({ showId }) => showId),
  );
  return alerts;
}
