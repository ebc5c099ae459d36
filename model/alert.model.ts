import type { Timestamp } from "./time.model";

export type AlertPermission = "granted" | "denied" | "undetermined";

export type AlertKind = "airing" | "newDate" | "trial";

export type AlertScheduler = {
  /**
   * Schedules under the id `createNotificationId(kind, episodeId)`, replacing a
   * pending alert with that id. `episodeId` is null for a trial alert.
   */
  schedule(
    episodeId: number | null,
    fireAt: Timestamp,
    text: string,
    kind: AlertKind,
  ): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  requestPermission(): Promise<AlertPermission>;
  /** Reads the permission without prompting. */
  getPermission(): Promise<AlertPermission>;
};

export type PlannedAlert = {
  notificationId: string;
  kind: Exclude<AlertKind, "trial">;
  showId: number;
  /** The first of the episodes that the alert covers; a tap opens it. */
  episodeId: number;
  /** The distinct air times of the episodes that the alert covers. */
  airTimes: Timestamp[];
  fireAt: Timestamp;
  text: string;
};

export type ScheduledAlert = PlannedAlert & {
  /** False from before a scheduler call for this alert until that call succeeds. */
  isConfirmed: boolean;
};

/** Keyed by show and air time, so that it outlives a change of episode id. */
export type FiredAlert = { showId: number; airsAt: Timestamp };
