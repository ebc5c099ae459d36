import { registerBackgroundRefresh } from "@/adapters/background-refresh";
import {
  createNotificationScheduler,
  subscribeToNotificationTaps,
} from "@/adapters/notifications";
import {
  quickActionMenu,
  subscribeToQuickActions,
} from "@/adapters/quick-actions";

import type { System } from "./system.model";

/** A development build uses the real adapters. */
export const system: System = {
  adapters: {
    alertScheduler: createNotificationScheduler(),
    shortcutMenu: quickActionMenu,
    entryRouteSources: [subscribeToNotificationTaps, subscribeToQuickActions],
  },
  registerBackgroundRefresh,
};
