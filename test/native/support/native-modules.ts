// Fakes of the Swift and Kotlin modules. The packages' own JavaScript runs on top of them.

type Listener = (event: unknown) => unknown;

export const GRANTED_PERMISSION = {
  status: "granted",
  granted: true,
  canAskAgain: true,
};
// The packages' own enums cannot be imported before these fakes are installed.
export const CHANNEL_IMPORTANCE = { none: 2, high: 6 };
export const TASK_RESULTS = { success: 1, failure: 2 };
const TASK_EVENT_NAME = "TaskManager.executeTask";
const BACKGROUND_TASK_AVAILABLE = 2;

/** Call it before the module's package is loaded. */
function installNativeModule<Members extends object>(
  name: string,
  members: Members,
) {
  const subscriptions = new Set<{ eventName: string; listener: Listener }>();
  const nativeModule = {
    ...members,
    __expo_module_name__: name,
    addListener(eventName: string, listener: Listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => void subscriptions.delete(subscription) };
    },
    /** Resolves when every listener has finished. */
    async emit(eventName: string, event: unknown) {
      const matches = [...subscriptions].filter(
        (subscription) => subscription.eventName === eventName,
      );
      await Promise.all(matches.map(({ listener }) => listener(event)));
    },
  };
  (globalThis as any).expo.modules[name] = nativeModule;
  return nativeModule;
}

export function installNotificationModules() {
  const requests = new Map<string, { content: any; trigger: any }>();
  const channels = new Map<string, object>();
  let lastResponse: object | null = null;

  const emitter = installNativeModule("ExpoNotificationsEmitter", {
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => void (lastResponse = null),
  });
  installNativeModule("ExpoNotificationScheduler", {
    async scheduleNotificationAsync(
      identifier: string,
      content: object,
      trigger: object,
    ) {
      requests.set(identifier, { content, trigger });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier: string) =>
      void requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
  });
  installNativeModule("ExpoNotificationChannelManager", {
    setNotificationChannelAsync: async (id: string, channel: object) =>
      void channels.set(id, channel),
    getNotificationChannelAsync: async (id: string) => channels.get(id) ?? null,
  });

  // The package requires these on import, although the app never calls them.
  for (const name of [
    "ExpoNotificationChannelGroupManager",
    "ExpoTopicSubscriptionModule",
  ])
    installNativeModule(name, {});

  return {
    channels,
    listRequests: () => [...requests.values()],
    permissions: installNativeModule("ExpoNotificationPermissionsModule", {
      getPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
      requestPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
    }),
    handler: installNativeModule("ExpoNotificationsHandlerModule", {
      handleNotificationAsync: jest.fn(),
    }),
    tapNotification(content: object) {
      lastResponse = { notification: { request: { content } } };
      return emitter.emit("onDidReceiveNotificationResponse", lastResponse);
    },
  };
}

export function installQuickActionsModule() {
  return installNativeModule("ExpoQuickActions", {
    initial: null as object | null,
    setItems: jest.fn(async (_actions: object[]) => undefined),
  });
}

/** The device starts offline. */
export function installNetworkModule() {
  return installNativeModule("ExpoNetwork", {
    getNetworkStateAsync: jest.fn(async () => ({
      type: "NONE",
      isConnected: false,
    })),
  });
}

export function installTaskModules() {
  const taskManager = installNativeModule("ExpoTaskManager", {
    EVENT_NAME: TASK_EVENT_NAME,
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: jest.fn(),
  });
  const { registerTaskAsync } = installNativeModule("ExpoBackgroundTask", {
    getStatusAsync: async () => BACKGROUND_TASK_AVAILABLE,
    registerTaskAsync: jest.fn(),
  });

  return {
    registerTaskAsync,
    /** Resolves to the result that the task reports to the system. */
    async runTask(taskName: string) {
      await taskManager.emit(TASK_EVENT_NAME, {
        executionInfo: { eventId: "1", taskName },
      });
      return taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result;
    },
  };
}
