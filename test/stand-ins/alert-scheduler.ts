import { createStore, type StoreApi } from "zustand/vanilla";

import type { AlertKind, AlertPermission, AlertScheduler } from "@/model";
import { createNotificationId } from "@/utils";

export type PendingAlert = {
  notificationId: string;
  episodeId: number | null;
  fireAt: number;
  text: string;
  kind: AlertKind;
};

type SchedulerState = {
  pendingAlerts: PendingAlert[];
  permission: AlertPermission;
  /** What the user answers when prompted. */
  promptAnswer: AlertPermission;
  promptCount: number;
};

type MemoryAlertScheduler = AlertScheduler & {
  store: StoreApi<SchedulerState>;
  /** Removes and returns the alerts that the system would have shown by `now`. */
  deliverDueAlerts(now: number): PendingAlert[];
};

export function createMemoryAlertScheduler(): MemoryAlertScheduler {
  const store = createStore<SchedulerState>(() => ({
    pendingAlerts: [],
    permission: "undetermined",
    promptAnswer: "granted",
    promptCount: 0,
  }));

  function listAlertsExcept(notificationId: string): PendingAlert[] {
    return store
      .getState()
      .pendingAlerts.filter((alert) => alert.notificationId !== notificationId);
  }

  return {
    store,
    async schedule(episodeId, fireAt, text, kind) {
      const notificationId = createNotificationId(kind, episodeId);
      const alerts = [
        ...listAlertsExcept(notificationId),
        { notificationId, episodeId, fireAt, text, kind },
      ];
      store.setState({
        pendingAlerts: alerts.sort((left, right) => left.fireAt - right.fireAt),
      });
    },
    cancel: async (notificationId) =>
      store.setState({ pendingAlerts: listAlertsExcept(notificationId) }),
    cancelAll: async () => store.setState({ pendingAlerts: [] }),
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      store.setState(({ promptAnswer, promptCount }) => ({
        permission: promptAnswer,
        promptCount: promptCount + 1,
      }));
      return store.getState().permission;
    },
    deliverDueAlerts(now) {
      const { pendingAlerts } = store.getState();
      const dueAlerts = pendingAlerts.filter(({ fireAt }) => fireAt <= now);
      if (dueAlerts.length > 0)
        store.setState({
          pendingAlerts: pendingAlerts.slice(dueAlerts.length),
        });
      return dueAlerts;
    },
  };
}
