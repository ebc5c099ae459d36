import { createStore, type StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/durations";
import type { AlertPermission, AlertStatus, EpisodeAlertState } from "@/model";
import { coalesceRuns } from "@/utils";

import type { ServiceContext } from "../context";
import { applyPlan } from "./apply-plan";
import { readEpisodeAlertState } from "./episode-alert-state";
import { archiveFiredAlerts, loadPlan } from "./load-plan";

const TRIAL_DELAY_MS = 5 * SECOND_MS;

export type AlertService = {
  statusStore: StoreApi<AlertStatus>;
  synchronizeAlerts(): Promise<void>;
  /** Makes the next synchronization repeat every alert: a force-stop clears Android's alarms. */
  requestRearm(): void;
  /** Prompts if notifications are on and the permission is undetermined. */
  ensurePermission(): Promise<AlertPermission>;
  /** Resolves to false when the permission is missing. */
  sendTrialAlert(): Promise<boolean>;
  getEpisodeAlertState(episodeId: number): Promise<EpisodeAlertState | null>;
};

export function createAlertService(context: ServiceContext): AlertService {
  const { alertScheduler, clock, database, settings } = context;
  const statusStore = createStore<AlertStatus>(() => ({
    permission: null,
    scheduledThrough: null,
    hasFailed: false,
  }));
  let isRearmRequested = false;

  async function replanAlerts(shouldRearm: boolean): Promise<void> {
    const permission = await alertScheduler.getPermission();
    statusStore.setState({ permission });
    const { pending, planned } = await database.runTransaction(async (sql) => {
      const options = {
        preferences: settings.getState(),
        timeZone: clock.getTimeZone(),
        now: clock.getNow(),
      };
      const isEnabled =
        options.preferences.notificationsOn && permission === "granted";
      return {
        pending: await archiveFiredAlerts(sql, options.now),
        planned: await loadPlan(sql, isEnabled, options),
      };
    });
    await applyPlan(context, pending, planned, shouldRearm);
    statusStore.setState({
      scheduledThrough: planned.at(-1)?.fireAt ?? null,
      hasFailed: false,
    });
  }

  const synchronizeAlerts = coalesceRuns(async () => {
    const shouldRearm = isRearmRequested;
    isRearmRequested = false;
    try {
      await replanAlerts(shouldRearm);
    } catch {
      isRearmRequested ||= shouldRearm;
      statusStore.setState({ hasFailed: true });
    }
  });

  async function ensurePermission(): Promise<AlertPermission> {
    const current = await alertScheduler.getPermission();
    if (current !== "undetermined" || !settings.getState().notificationsOn)
      return current;
    const requested = await alertScheduler.requestPermission();
    await synchronizeAlerts();
    return requested;
  }

  return {
    statusStore,
    synchronizeAlerts,
    ensurePermission,
    requestRearm() {
      isRearmRequested = true;
    },
    async sendTrialAlert() {
      if ((await ensurePermission()) !== "granted") return false;
      const text = "This is how Cuelight tells you an episode is about to air";
      await alertScheduler.schedule(
        null,
        clock.getNow() + TRIAL_DELAY_MS,
        text,
        "trial",
      );
      return true;
    },
    async getEpisodeAlertState(episodeId) {
      await synchronizeAlerts();

      return database.runQuery((sql) =>
        readEpisodeAlertState(sql, context, episodeId, statusStore.getState()),
      );
    },
  };
}
