import type { AlertPermission } from "./alert.model";
import type { TaskProgress } from "./import-plan.model";
import type { Timestamp } from "./time.model";

export type RefreshStatus = {
  /** Null while no refresh is running. */
  progress: TaskProgress | null;
  hasFailed: boolean;
};

export type AlertStatus = {
  /** Null until it has been read once. */
  permission: AlertPermission | null;
  /** When the last pending alert fires. */
  scheduledThrough: Timestamp | null;
  hasFailed: boolean;
};

export type EpisodeAlertState =
  | { kind: "scheduled" | "beyondWindow"; fireAt: Timestamp }
  | {
      kind:
        | "notificationsOff"
        | "notPermitted"
        | "excludedByShow"
        | "sent"
        | "tooLate"
        | "failed";
    };

export type StarOutcome = "starred" | "starredWithoutEpisodes" | "limitReached";

export type UnstarImpact = {
  markCount: number;
  /** Whether the free limit would refuse the show if it were starred again. */
  blocksStarringAgain: boolean;
};

export type PendingLoad =
  | { status: "loading" | "offline" | "notFound" }
  | { status: "failed"; retryLoad(): void };

export type LoadResult<Data> = PendingLoad | { status: "ready"; data: Data };
