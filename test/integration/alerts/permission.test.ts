import { buildEntry } from "@/test/catalogue/builders";
import {
  advanceClock,
  buildHarbourLights,
  changeSettings,
  startLibrary,
  TONIGHT,
  TONIGHT_ALERT,
} from "@/test/integration/helpers";
import { startHarness } from "@/test/support/start-harness";

const entries = [
  buildHarbourLights([TONIGHT]),
  buildEntry(2, "Night Desk", []),
];

async function startWithRefusal() {
  const harness = await startHarness({ entries });
  harness.scheduler.store.setState({ promptAnswer: "denied" });
  await harness.starShows(1);
  return harness;
}

test("the permission is requested after the first star only", async () => {
  const harness = await startHarness({ entries });
  const countPrompts = () => harness.scheduler.store.getState().promptCount;

  await harness.services.lifecycle.handleLaunch();
  expect(countPrompts()).toBe(0);
  await harness.starShows(1);
  expect(countPrompts()).toBe(1);
  await harness.starShows(2);
  expect(countPrompts()).toBe(1);
});

test("a refusal schedules nothing and shows in the status", async () => {
  const { services, listPendingAlerts } = await startWithRefusal();

  expect(listPendingAlerts()).toEqual([]);
  expect(services.alerts.statusStore.getState().permission).toBe("denied");
});

test("a permission granted in system settings takes effect on return", async () => {
  const harness = await startWithRefusal();

  harness.scheduler.store.setState({ permission: "granted" });
  await harness.services.lifecycle.handleForeground();

  expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
});

test("the notifications switch cancels and restores the alerts", async () => {
  const harness = await startLibrary();

  await changeSettings(harness, { notificationsOn: false });
  expect(harness.listPendingAlerts()).toEqual([]);

  await changeSettings(harness, { notificationsOn: true });
  expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
});

describe("the trial alert", () => {
  test("survives a re-plan, fires within a minute and displaces nothing", async () => {
    const harness = await startLibrary();

    expect(await harness.services.alerts.sendTrialAlert()).toBe(true);
    await harness.services.lifecycle.handleForeground();

    expect(advanceClock(harness, "2027-01-08T17:01Z")).toHaveLength(1);
    expect(harness.listPendingAlerts()).toEqual([TONIGHT_ALERT]);
  });

  test("requests a permission that was never requested", async () => {
    const { services, scheduler } = await startHarness();

    await services.alerts.sendTrialAlert();

    expect(scheduler.store.getState()).toMatchObject({
      promptCount: 1,
      pendingAlerts: [{ kind: "trial", episodeId: null }],
    });
  });

  test("is not sent without the permission", async () => {
    const harness = await startWithRefusal();

    expect(await harness.services.alerts.sendTrialAlert()).toBe(false);
    expect(harness.listPendingAlerts()).toEqual([]);
  });
});
