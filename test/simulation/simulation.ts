import { createHarness, type Harness } from "@/test/support/harness";

import { createAlertChecker } from "./alert-checker";
import { createSessionStarter } from "./app-session";
import { createCatalogueEditor } from "./catalogue-editor";
import { createLibraryChecker } from "./library-checker";
import { createRandom } from "./random";
import type { KnownState } from "./reference-plan";
import { DAY_MS, MINUTE_MS } from "./reference-time";
import { createReporter, type SimulationReport } from "./report";
import { createUserActions } from "./user-actions";

const SHOW_COUNT = 60;

/** Both hemispheres, fractional offsets, and clock changes at midnight or of half an hour. */
export const TIME_ZONES = [
  "America/New_York",
  "America/Los_Angeles",
  "America/St_Johns",
  "America/Santiago",
  "Europe/Berlin",
  "Africa/Casablanca",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
  "Pacific/Kiritimati",
];

type SimulationOptions = {
  seed: number;
  homeZone: string;
  startDate: string;
  dayCount: number;
  /** Wraps the harness's adapters, to show that the checks notice a broken rule. */
  injectDefects?: (harness: Harness) => void;
};

async function simulateDays(
  harness: Harness,
  { seed, homeZone, dayCount }: SimulationOptions,
) {
  const { device, scheduler, server, sqlite } = harness;
  const state: KnownState = {
    shows: new Map(),
    markedIds: new Set(),
    timeZone: homeZone,
    preferences: {
      notificationsOn: true,
      leadMinutes: 15,
      quietStart: "23:00",
      quietEnd: "07:00",
      hidesSpecials: false,
    },
  };
  const random = createRandom(seed);
  const reporter = createReporter(() => device.now);
  const editor = createCatalogueEditor(harness, random, reporter);
  const startSession = createSessionStarter(harness, random, reporter);
  const userActions = createUserActions(harness, state, random);
  const alertChecker = createAlertChecker(state, reporter.reportViolation);
  const libraryChecker = createLibraryChecker(state, reporter);
  const getEpisodes = (showId: number) => server.entries.get(showId)!.episodes;

  async function starNewShow(id: number) {
    editor.publishShow(id);
    await harness.starShows(id);
    state.shows.set(id, {
      id,
      episodes: getEpisodes(id),
      alertMode: "all",
      timeOverride: null,
      alertedAirTimes: new Set(),
      datedAt: null,
    });
  }

  function checkApp() {
    const marks = sqlite.selectRows("SELECT episodeId FROM watch_mark");
    libraryChecker.checkMarks(new Set(marks.map(({ episodeId }) => episodeId)));
    const { pendingAlerts } = scheduler.store.getState();
    alertChecker.checkPendingAlerts(pendingAlerts, device.now);
  }

  function advanceClock(durationMs: number) {
    device.now += durationMs;
    for (const alert of scheduler.deliverDueAlerts(device.now)) {
      alertChecker.recordDelivery(alert);
      reporter.countEvent(
        alert.kind === "newDate" ? "deliverNotice" : "deliverAlert",
      );
    }
  }

  function simulateClosedApp(durationMs: number) {
    const endAt = device.now + durationMs;
    while (device.now < endAt) {
      advanceClock(random.drawInteger(1, 360) * MINUTE_MS);
      editor.editRandomShow();
    }
    if (random.drawBoolean(device.timeZone === homeZone ? 0.05 : 0.2)) {
      device.timeZone =
        device.timeZone === homeZone ? random.drawItem(TIME_ZONES) : homeZone;
      reporter.countEvent("changeZone");
    }
  }

  async function simulateOpenApp() {
    const session = await startSession();
    state.timeZone = device.timeZone;
    for (const showId of session.receivedShowIds)
      libraryChecker.recordEpisodeList(showId, getEpisodes(showId), device.now);
    for (const { id, episodes } of state.shows.values()) {
      if (session.mustBeCurrent && episodes !== getEpisodes(id))
        reporter.reportViolation("staleShow", `show ${id}`);
    }
    checkApp();

    const actionCount = session.isInteractive ? random.drawInteger(0, 3) : 0;
    for (let index = 0; index < actionCount; index++) {
      advanceClock(MINUTE_MS);
      const performAction = random.drawItem(userActions);
      await performAction();
      reporter.countEvent(performAction.name);
      checkApp();
    }
  }

  scheduler.store.subscribe(({ pendingAlerts }) =>
    alertChecker.checkPendingCount(pendingAlerts),
  );
  for (let showId = 1; showId <= SHOW_COUNT; showId++)
    await starNewShow(showId);
  checkApp();

  const endAt = device.now + dayCount * DAY_MS;
  while (device.now < endAt) {
    if (random.drawBoolean(0.02)) {
      simulateClosedApp(random.drawItem([2, 2, 3, 3, 5, 9, 30]) * DAY_MS);
      reporter.countEvent("leaveUnopened");
    }
    simulateClosedApp(random.drawInteger(1, 1200) * MINUTE_MS);
    await simulateOpenApp();
  }
  return reporter.report;
}

/** Drives the real services and SQLite through random days, checking after each step. */
export async function runSimulation(
  options: SimulationOptions,
): Promise<SimulationReport> {
  const harness = await createHarness({
    now: options.startDate,
    timeZone: options.homeZone,
  });
  try {
    options.injectDefects?.(harness);
    return await simulateDays(harness, options);
  } finally {
    await harness.close();
  }
}
