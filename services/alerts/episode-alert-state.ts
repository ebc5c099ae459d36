import { listFiredAlerts } from "@/database/fired-alert.table";
import {
  findEpisodeDetail,
  isEpisodeAlertable,
} from "@/database/queries/detail.query";
import { listScheduledAlerts } from "@/database/scheduled-alert.table";
import type { AlertStatus, EpisodeAlertState, SqlConnection } from "@/model";
import { computeFireAt, hasAired } from "@/utils";

import type { ServiceContext } from "../context";

/** Null when no alert is to be expected: the episode is not stored, undated, watched or past. */
export async function readEpisodeAlertState(
  sql: SqlConnection,
  { clock, settings, getScope }: ServiceContext,
  episodeId: number,
  { permission, hasFailed }: AlertStatus,
): Promise<EpisodeAlertState | null> {
  const episode = await findEpisodeDetail(sql, episodeId);
  if (!episode || episode.airsAt === null || episode.isWatched) return null;

  const { showId, airsAt } = episode;
  const scheduled = (await listScheduledAlerts(sql)).find(
    (alert) =>
      alert.kind === "airing" &&
      alert.showId === showId &&
      alert.airTimes.includes(airsAt),
  );
  // An excluded episode can share its air time with one that has an alert.
  const isAlertable = await isEpisodeAlertable(sql, getScope(), episodeId);
  if (scheduled && isAlertable)
    return { kind: "scheduled", fireAt: scheduled.fireAt };

  if (hasAired(episode, clock.getNow())) return null;
  if (!settings.getState().notificationsOn) return { kind: "notificationsOff" };
  if (permission !== "granted") return { kind: "notPermitted" };
  if (!isAlertable) return { kind: "excludedByShow" };

  const firedAlerts = await listFiredAlerts(sql);
  if (
    firedAlerts.some(
      (alert) => alert.showId === showId && alert.airsAt === airsAt,
    )
  )
    return { kind: "sent" };

  const fireAt = computeFireAt(
    airsAt,
    settings.getState(),
    clock.getTimeZone(),
  );
  if (fireAt <= clock.getNow()) return { kind: "tooLate" };
  return hasFailed ? { kind: "failed" } : { kind: "beyondWindow", fireAt };
}
