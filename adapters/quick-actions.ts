import * as QuickActions from "expo-quick-actions";
import { AppState, Platform } from "react-native";

import type {
  EntryRoute,
  EntryRouteSource,
  Shortcut,
  ShortcutMenu,
} from "@/model";
import { formatShortcutTitle } from "@/utils";

/** Android launchers cut a longer label, which would lose the time at its end. */
const ANDROID_TITLE_LENGTH = 25;

function convertShortcut(shortcut: Shortcut): QuickActions.Action {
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
    await QuickActions.setItems(shortcuts.map(convertShortcut));
  },
};

// `QuickActions.initial` keeps its value, so a later subscriber would replay it.
let isLaunchActionHandled = false;

export const subscribeToQuickActions: EntryRouteSource = (listener) => {
  function onAction({ params }: QuickActions.Action): void {
    if (typeof params?.href === "string") listener(params.href as EntryRoute);
  }

  if (QuickActions.initial && !isLaunchActionHandled)
    onAction(QuickActions.initial);
  isLaunchActionHandled = true;
  const subscription = QuickActions.addListener(onAction);
  return () => subscription.remove();
};
