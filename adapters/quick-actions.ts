import type { Action } from "expo-quick-actions";
import { AppState, Platform } from "react-native";

import type {
  EntryRoute,
  EntryRouteSource,
  Shortcut,
  ShortcutMenu,
} from "@/model";
import { formatShortcutTitle } from "@/utils";

type QuickActionsPackage = typeof import("expo-quick-actions");

/** Android launchers cut a longer label, which would lose the time at its end. */
const ANDROID_TITLE_LENGTH = 25;

let loadedPackage: QuickActionsPackage | null = null;
let routeListener: ((route: EntryRoute) => void) | null = null;
/** Chosen while no screen was mounted, as in a process that the background task started. */
let pendingRoute: EntryRoute | null = null;

function handleAction({ params }: Action): void {
  if (typeof params?.href !== "string") return;
  const route = params.href as EntryRoute;
  if (routeListener) routeListener(route);
  else pendingRoute = route;
}

/**
 * The package reads `initial` once, when it loads, and Android sets that value only
 * when the Activity is created. Loading it with the entry could therefore be too early.
 */
function loadQuickActions(): QuickActionsPackage {
  if (loadedPackage) return loadedPackage;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import loads with the entry.
  const quickActions: QuickActionsPackage = require("expo-quick-actions");
  loadedPackage = quickActions;
  if (quickActions.initial) handleAction(quickActions.initial);
  quickActions.addListener(handleAction);
  return quickActions;
}

function convertShortcut(shortcut: Shortcut): Action {
  return {
    id: shortcut.route,
    title: formatShortcutTitle(
      shortcut,
      Platform.select({ android: ANDROID_TITLE_LENGTH }),
    ),
    icon: Platform.select({ ios: shortcut.detail ? "symbol:tv" : "search" }),
    params: { href: shortcut.route },
  };
}

export const quickActionMenu: ShortcutMenu = {
  async setShortcuts(shortcuts) {
    // Android throws without an Activity. The next foreground sets them.
    if (Platform.OS === "android" && AppState.currentState !== "active") return;
    await loadQuickActions().setItems(shortcuts.map(convertShortcut));
  },
};

export const subscribeToQuickActions: EntryRouteSource = (listener) => {
  loadQuickActions();
  routeListener = listener;
  if (pendingRoute) listener(pendingRoute);
  pendingRoute = null;
  return () => {
    if (routeListener === listener) routeListener = null;
  };
};
