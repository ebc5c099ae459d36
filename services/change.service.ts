import { createStore, type StoreApi } from "zustand/vanilla";

import { MINUTE_MS } from "@/constants/durations";
import type { SqlTask } from "@/database/database";
import type { TimeContext, Unsubscribe } from "@/model";

import type { AlertService } from "./alerts/alert.service";
import type { ServiceContext } from "./context";
import type { ShortcutService } from "./shortcut.service";

type ClockReading = Pick<TimeContext, "now" | "timeZone">;
type ChangeListener = () => Promise<void>;

/** The one step that follows every write, so that no caller has to repeat it. */
export type ChangeService = {
  /** The current minute and zone, as of the last published change. */
  clockStore: StoreApi<ClockReading>;
  /** Updates the screens, the alerts and the shortcuts. Never rejects. */
  publishChange(): Promise<void>;
  /** Runs `task` in a transaction, then publishes the change. */
  commitChange<Result>(task: SqlTask<Result>): Promise<Result>;
  subscribeToChanges(listener: ChangeListener): Unsubscribe;
};

export function createChangeService(
  { clock, database }: ServiceContext,
  alerts: AlertService,
  shortcuts: ShortcutService,
): ChangeService {
  const listeners = new Set<ChangeListener>();
  const clockStore = createStore(readClock);

  function readClock(): ClockReading {
    return {
      now: Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS,
      timeZone: clock.getTimeZone(),
    };
  }

  async function publishChange(): Promise<void> {
    clockStore.setState(readClock());
    // The write has succeeded whatever happens here, and the next change retries each step.
    await Promise.allSettled([
      ...[...listeners].map((listener) => listener()),
      alerts.synchronizeAlerts(),
      shortcuts.synchronizeShortcuts(),
    ]);
  }

  return {
    clockStore,
    publishChange,
    async commitChange(task) {
      const result = await database.runTransaction(task);
      await publishChange();
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
