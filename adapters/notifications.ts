import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { SECOND_MS } from "@/constants/durations";
import type {
  AlertPermission,
  AlertScheduler,
  EntryRouteSource,
} from "@/model";
import { createNotificationId } from "@/utils";

const CHANNEL_ID = "episodes";
/** Android drops a trigger date that has passed, and iOS rejects it. */
const MIN_TRIGGER_DELAY_MS = 5 * SECOND_MS;

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<AlertPermission> {
  // Android reports "denied" before it has ever prompted, so `status` cannot decide.
  if (!granted) return canAskAgain ? "undetermined" : "denied";
  // On Android, `granted` stays true when the app's notifications or its channel are switched off.
  const isBlocked = status === "denied" || (await isChannelBlocked());
  return isBlocked ? "denied" : "granted";
}

/** Call at module scope: an alert that arrives with no handler set is dropped. */
export function createNotificationScheduler(): AlertScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let hasChannel = false;

  /** Android needs the channel before it prompts or delivers. */
  async function ensureChannel(): Promise<void> {
    if (hasChannel || Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Episode alerts",
      importance: Notifications.AndroidImportance.HIGH,
    });
    hasChannel = true;
  }

  return {
    async schedule(episodeId, fireAt, text, kind) {
      await ensureChannel();
      // iOS takes `data` as a property list, which has no null.
      const data = episodeId === null ? { fireAt } : { episodeId, fireAt };
      await Notifications.scheduleNotificationAsync({
        identifier: createNotificationId(kind, episodeId),
        content: { body: text, sound: true, data },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (notificationId) =>
      Notifications.cancelScheduledNotificationAsync(notificationId),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async requestPermission() {
      await ensureChannel();
      return resolvePermission(await Notifications.requestPermissionsAsync());
    },
    getPermission: async () =>
      resolvePermission(await Notifications.getPermissionsAsync()),
  };
}

export const subscribeToNotificationTaps: EntryRouteSource = (listener) => {
  function onResponse(response: Notifications.NotificationResponse): void {
    // Cleared so that a later subscriber does not replay this tap.
    Notifications.clearLastNotificationResponse();
    const episodeId = response.notification.request.content.data?.episodeId;
    if (typeof episodeId === "number") listener(`/episode/${episodeId}`);
  }

  // The tap that cold-starts the app precedes every listener.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) onResponse(launchResponse);
  const subscription =
    Notifications.addNotificationResponseReceivedListener(onResponse);
  return () => subscription.remove();
};
