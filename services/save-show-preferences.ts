import { recomputeAirTimes } from "@/database/episode.table";
import { updateShowPreferences } from "@/database/show.table";
import type { Show, ShowPreferences, SqlConnection } from "@/model";

/** Also updates the stored air times, which depend on `timeOverride`. */
export async function saveShowPreferences(
  sql: SqlConnection,
  show: Show,
  changes: Partial<ShowPreferences>,
): Promise<Show> {
  const updated = { ...show, ...changes };
  await updateShowPreferences(sql, show.id, updated);
  if (updated.timeOverride !== show.timeOverride)
    await recomputeAirTimes(sql, show.id, updated.timeOverride);
  return updated;
}
