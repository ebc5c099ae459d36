import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "cuelight-refresh";
/** Registering again does not change the interval, so a new one needs the task unregistered first. */
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call at the entry's module scope: the system unregisters a task that is undefined when it runs. */
export function registerBackgroundRefresh(
  runRefresh: () => Promise<void>,
): void {
  defineTask(TASK_NAME, () =>
    runRefresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses background work, launch and foreground still refresh.
  registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  }).catch((error) =>
    console.warn(`registerTaskAsync("${TASK_NAME}") failed`, error),
  );
}
