import type { PlannedAlert, ScheduledAlert, SqlConnection } from "@/model";

type AlertRow = Omit<PlannedAlert, "airTimes"> & {
  airTimes: string;
  isConfirmed: number;
};

export async function listScheduledAlerts(
  sql: SqlConnection,
): Promise<ScheduledAlert[]> {
  const rows = await sql.getAllAsync<AlertRow>(
    "SELECT * FROM scheduled_alert ORDER BY fireAt",
    {},
  );
  return rows.map((row) => ({
    ...row,
    airTimes: JSON.parse(row.airTimes),
    isConfirmed: Boolean(row.isConfirmed),
  }));
}

export async function saveScheduledAlerts(
  sql: SqlConnection,
  alerts: PlannedAlert[],
  isConfirmed: boolean,
): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO scheduled_alert
       (notificationId, kind, showId, episodeId, airTimes, fireAt, text, isConfirmed)
     SELECT value ->> 'notificationId', value ->> 'kind', value ->> 'showId', value ->> 'episodeId',
       value ->> 'airTimes', value ->> 'fireAt', value ->> 'text', $isConfirmed
     FROM json_each($alerts)`,
    { $alerts: JSON.stringify(alerts), $isConfirmed: Number(isConfirmed) },
  );
}

export async function deleteScheduledAlerts(
  sql: SqlConnection,
  alerts: PlannedAlert[],
): Promise<void> {
  await sql.runAsync(
    "DELETE FROM scheduled_alert WHERE notificationId IN (SELECT value FROM json_each($ids))",
    {
      $ids: JSON.stringify(alerts.map(({ notificationId }) => notificationId)),
    },
  );
}
