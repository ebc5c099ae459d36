import {
  deleteScheduledAlerts,
  saveScheduledAlerts,
} from "@/database/scheduled-alert.table";
import type { AlertScheduler, PlannedAlert, ScheduledAlert } from "@/model";

import type { ServiceContext } from "../context";

// Each alert is stored as unconfirmed before the scheduler is called. If the
// process ends or a write fails in between, the next run cancels or repeats it.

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

/** Continues past a refusal, and returns the alerts that were refused. */
async function scheduleEach(
  scheduler: AlertScheduler,
  alerts: PlannedAlert[],
): Promise<PlannedAlert[]> {
  const refused: PlannedAlert[] = [];
  for (const alert of alerts) {
    await scheduler
      .schedule(alert.episodeId, alert.fireAt, alert.text, alert.kind)
      .catch(() => refused.push(alert));
  }
  return refused;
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

async function addAlerts(
  { alertScheduler, database }: ServiceContext,
  alerts: PlannedAlert[],
): Promise<PlannedAlert[]> {
  if (alerts.length === 0) return [];
  await database.runTransaction((sql) =>
    saveScheduledAlerts(sql, alerts, false),
  );
  const refused = await scheduleEach(alertScheduler, alerts);
  await database.runTransaction(async (sql) => {
    await saveScheduledAlerts(sql, alerts, true);
    await deleteScheduledAlerts(sql, refused);
  });
  return refused;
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
  const refused = [
    ...(shouldRearm
      ? await scheduleEach(context.alertScheduler, unchanged)
      : []),
    ...(await addAlerts(context, planned.filter(isChanged))),
  ];
  if (refused.length > 0) {
    throw new Error(
      `AlertScheduler.schedule rejected ${refused.length} of ${planned.length} alerts`,
    );
  }
}
