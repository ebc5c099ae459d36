import type { Fault } from "@/test/catalogue/faults";
import type { Harness } from "@/test/support/harness";

import type { Random } from "./random";
import type { Reporter } from "./report";

// A timeout would cost real time, so only the integration tests inject it.
const INSTANT_FAULTS: Fault[] = [
  "rateLimit",
  "serverError",
  "truncatedBody",
  "loginPage",
  "wrongShape",
];

/** Starts the app in one of the ways that a phone does, on a network that may fail. */
export function createSessionStarter(
  harness: Harness,
  { drawBoolean, drawItem }: Random,
  { countEvent }: Reporter,
) {
  const { device, scheduler, server } = harness;

  async function launchApp() {
    await harness.restartServices();
    await harness.services.lifecycle.handleLaunch();
  }

  async function launchAfterForceStop() {
    await scheduler.cancelAll();
    await launchApp();
  }

  async function runBackgroundTask() {
    await harness.restartServices();
    await harness.services.lifecycle.runBackgroundRefresh();
  }

  function resumeApp() {
    return harness.services.lifecycle.handleForeground();
  }

  /** Drawn ahead by show id, so that the order of requests cannot affect the run. */
  function drawFaults() {
    const targets = ["updates", ...[...server.entries.keys()].map(String)];
    return new Map(
      targets
        .filter(() => drawBoolean(0.3))
        .map((target) => [target, drawItem(INSTANT_FAULTS)]),
    );
  }

  return async function startSession() {
    const faults = drawBoolean(0.12) ? drawFaults() : null;
    const receivedShowIds = new Set<number>();
    device.isOnline = drawBoolean(0.93);
    server.interceptRequest = (request) => {
      const showId = request.match(/^\/shows\/(\d+)/)?.[1];
      const fault = faults?.get(showId ?? "updates");
      if (fault) countEvent("failRequest");
      else if (showId) receivedShowIds.add(Number(showId));
      return fault;
    };

    const startApp = drawItem([
      launchApp,
      launchAfterForceStop,
      runBackgroundTask,
      resumeApp,
      resumeApp,
    ]);
    countEvent(startApp.name);
    await startApp();
    return {
      receivedShowIds,
      isInteractive: startApp !== runBackgroundTask,
      mustBeCurrent: device.isOnline && !faults && startApp !== resumeApp,
    };
  };
}
