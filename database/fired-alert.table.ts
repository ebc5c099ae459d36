import type { FiredAlert, SqlConnection, Timestamp } from "@/model";

export function listFiredAlerts(sql: SqlConnection): Promise<FiredAlert[]> {
  return sql.getAllAsync("SELECT showId, airsAt FROM fired_alert", {});
}

/** Skips shows that are no longer starred. */
export async function insertFiredAlerts(
  sql: SqlConnection,
  alerts: FiredAlert[],
): Promise<void> {
  await sql.runAsync(
    `INSERT OR IGNORE INTO fired_alert (showId, airsAt)
     SELECT show.id, value ->> 'airsAt'
     FROM json_each($alerts) CROSS JOIN show ON show.id = value ->> 'showId'`,
    { $alerts: JSON.stringify(alerts) },
  );
}

export async function deleteFiredAlertsBefore(
  sql: SqlConnection,
  airsAt: Timestamp,
): Promise<void> {
  await sql.runAsync("DELETE FROM fired_alert WHERE airsAt < $airsAt", {
    $airsAt: airsAt,
  });
}
