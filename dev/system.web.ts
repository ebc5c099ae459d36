import { createStore } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/durations";
import { showToast } from "@/hooks/feedback";
import type { AlertPermission, EntryRoute, Shortcut } from "@/model";
import { createMemoryAlertScheduler } from "@/test/stand-ins/alert-scheduler";
import { createEmitter } from "@/test/stand-ins/emitter";

import { devClock } from "./dev-clock";
import type { System } from "./system.model";

const RELOADED_KEY = "cuelight-dev-reloaded";
const PERMISSION_KEY = "cuelight-dev-alert-permission";

export const alertScheduler = createMemoryAlertScheduler();
export const shortcutStore = createStore(() => ({
  shortcuts: [] as Shortcut[],
}));
export const entryRoutes = createEmitter<EntryRoute>();

// As on a phone, the permission outlives a restart.
const storedPermission = localStorage.getItem(
  PERMISSION_KEY,
) as AlertPermission | null;
alertScheduler.store.setState({
  permission: storedPermission ?? "undetermined",
});
alertScheduler.store.subscribe(({ permission }) =>
  localStorage.setItem(PERMISSION_KEY, permission),
);

function showDueAlerts(): void {
  for (const { episodeId, text } of alertScheduler.deliverDueAlerts(
    devClock.getNow(),
  )) {
    if (episodeId === null) showToast(text);
    else
      showToast(text, {
        label: "Open",
        onPress: () => entryRoutes.emit(`/episode/${episodeId}`),
      });
  }
}

setInterval(showDueAlerts, SECOND_MS);

/** After a reload, the previous page's worker can hold the database a little longer. Reloads once more. */
function recoverFromLock(connectionPromise: Promise<unknown>): void {
  connectionPromise.then(
    () => sessionStorage.removeItem(RELOADED_KEY),
    () => {
      if (sessionStorage.getItem(RELOADED_KEY)) return;
      sessionStorage.setItem(RELOADED_KEY, "true");
      setTimeout(() => location.reload(), 2 * SECOND_MS);
    },
  );
}

export const system: System = {
  adapters: {
    alertScheduler,
    shortcutMenu: {
      setShortcuts: async (shortcuts) => shortcutStore.setState({ shortcuts }),
    },
    entryRouteSources: [entryRoutes.subscribe],
  },
  recoverFromLock,
};
