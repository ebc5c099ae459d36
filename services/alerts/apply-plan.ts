import {
  deleteScheduledAlerts,
  saveScheduledAlerts,
} from "@/database/scheduled-alert.table";
import type { PlannedAlert, ScheduledAlert } from "@/model";

import type { ServiceContext } from "../context";

// Each alert is stored as unconfirmed before the scheduler is called. If the
// process ends or a write fails in between, the next run cancels or repeats it.

type SchedulingResult = { scheduled: PlannedAlert[]; rejected: PlannedAlert[] };

function isScheduledAsPlanned(
  scheduled: ScheduledAlert,
  planned: PlannedAlert,
): boolean {
  return (
    scheduled.isConfirmed &&
    scheduled.notificationId === planned.notificationId &&
    scheduled.fireAt === planned.fireAt &&
    scheduled.text === planned.text &&
    scheduled.airTimes.join() === planned.airTimes.join()
  );
}

/** Continues past a rejection. */
async function scheduleAlerts(
  { alertScheduler, clock }: ServiceContext,
  alerts: PlannedAlert[],
): Promise<SchedulingResult> {
  const result: SchedulingResult = { scheduled: [], rejected: [] };
  for (const alert of alerts) {
    // A process that resumes with an old plan would show this alert late, or twice.
    if (alert.fireAt <= clock.getNow()) continue;
    await alertScheduler
      .schedule(alert.episodeId, alert.fireAt, alert.text, alert.kind)
      .then(
        () => result.scheduled.push(alert),
        () => result.rejected.push(alert),
      );
  }
  return result;
}

async function cancelAlerts(
  { alertScheduler, database }: ServiceContext,
  alerts: ScheduledAlert[],
): Promise<void> {
  if (alerts.length === 0) return;
  await database.runTransaction((sql) =>
    saveScheduledAlerts(sql, alerts, false),
  );
  for (const { notificationId } of alerts)
    await alertScheduler.cancel(notificationId);
  await database.runTransaction((sql) => deleteScheduledAlerts(sql, alerts));
}

/** Resolves to the alerts that the scheduler rejected. */
async function addAlerts(
  context: ServiceContext,
  alerts: PlannedAlert[],
): Promise<PlannedAlert[]> {
  if (alerts.length === 0) return [];
  await context.database.runTransaction((sql) =>
    saveScheduledAlerts(sql, alerts, false),
  );
  const { scheduled, rejected } = await scheduleAlerts(context, alerts);
  await context.database.runTransaction(async (sql) => {
    await deleteScheduledAlerts(sql, alerts);
    await saveScheduledAlerts(sql, scheduled, true);
  });
  return rejected;
}

/**
 * Makes the scheduler hold exactly `planned`, cancelling before adding so that
 * the system's limit is never passed. `shouldRearm` repeats the unchanged alerts too.
 */
export async function applyPlan(
  context: ServiceContext,
  pending: ScheduledAlert[],
  planned: PlannedAlert[],
  shouldRearm: boolean,
): Promise<void> {
  const unchanged = pending.filter((scheduled) =>
    planned.some((alert) => isScheduledAsPlanned(scheduled, alert)),
  );
  const unchangedIds = new Set(
    unchanged.map(({ notificationId }) => notificationId),
  );
  const isChanged = ({ notificationId }: PlannedAlert): boolean =>
    !unchangedIds.has(notificationId);

  await cancelAlerts(context, pending.filter(isChanged));
  const rejected = [
    ...(shouldRearm ? (await scheduleAlerts(context, unchanged)).rejected : []),
    ...(await addAlerts(context, planned.filter(isChanged))),
  ];
  if (rejected.length > 0) {
    throw new Error(
      `AlertScheduler.schedule rejected ${rejected.length} of ${planned.length} alerts`,
    );
  }
}
