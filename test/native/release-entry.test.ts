import "./support/unmount-after-each";

import https from "node:https";

import { DAY_MS, MINUTE_MS } from "@/constants/durations";
import type { SqlConnection } from "@/model";
import { buildEntry } from "@/test/catalogue/builders";
import { openNodeSqlite } from "@/test/stand-ins/sqlite";
import { startHarness } from "@/test/support/start-harness";

import { configureRendering } from "./support/configure-rendering";
import {
  installNetworkModule,
  installNotificationModules,
  installQuickActionsModule,
  installTaskModules,
  TASK_RESULTS,
} from "./support/native-modules";

type TestingLibrary = typeof import("@testing-library/react-native/pure");

const SHORTCUT_ACTION = { params: { href: "/episode/101" } };
const EPISODE_HEADING = { name: "season 1, episode 1, Episode 101" };

// The entry names the live catalogue. The device is offline, and this blocks a request made regardless.
const sendHttpsRequest = jest.spyOn(https, "request").mockImplementation(() => {
  throw new Error("https.request must not be called from a test");
});

// With a cold cache, the first test also transforms the whole app.
jest.setTimeout(5 * MINUTE_MS);

afterEach(() => expect(sendHttpsRequest).not.toHaveBeenCalled());
afterAll(() => sendHttpsRequest.mockRestore());

/** A database with one starred show, whose episode 101 airs in two days. */
async function seedDatabase() {
  const harness = await startHarness({
    now: new Date().toISOString(),
    entries: [buildEntry(1, "Harbour Lights", [Date.now() + 2 * DAY_MS])],
  });
  await harness.starShows(1);
  return harness.sqlite;
}

/** Evaluates index.ts without mounting anything. */
function startProcess(database: SqlConnection) {
  const native = {
    notifications: installNotificationModules(),
    quickActions: installQuickActionsModule(),
    tasks: installTaskModules(),
    network: installNetworkModule(),
  };
  jest.doMock("expo-sqlite", () => ({
    openDatabaseAsync: async () => database,
  }));
  jest.resetModules();
  const registerComponent = jest.spyOn(
    jest.requireActual("react-native").AppRegistry,
    "registerComponent",
  );
  jest.requireActual("@/index");

  async function mountApp() {
    const { act, fireEvent, render } = jest.requireActual<TestingLibrary>(
      "@testing-library/react-native/pure",
    );
    const [, getRootComponent] = registerComponent.mock.lastCall as [
      string,
      () => unknown,
    ];
    configureRendering();
    const screen = render(
      jest.requireActual("react").createElement(getRootComponent()),
    );
    await act(async () => undefined);
    return {
      screen,
      pressBack: () =>
        act(async () => fireEvent.press(screen.getByLabelText("Back"))),
    };
  }

  return { ...native, mountApp };
}

test("a fresh install reaches Upcoming", async () => {
  const { screen } = await startProcess(openNodeSqlite()).mountApp();

  expect(
    await screen.findByText("Star a show to see upcoming episodes"),
  ).toBeTruthy();
});

test("the background task schedules the alerts with no screen mounted", async () => {
  const { notifications, tasks } = startProcess(await seedDatabase());

  const result = await tasks.runTask("cuelight-refresh");

  expect(result).toBe(TASK_RESULTS.success);
  expect(notifications.listRequests()).toMatchObject([
    { content: { body: expect.stringMatching(/^Harbour Lights S1E1 air/) } },
  ]);
});

describe("a cold start opens Episode detail, and Back leads to the tabs", () => {
  async function expectEpisodeAboveTabs({
    mountApp,
  }: ReturnType<typeof startProcess>) {
    const { screen, pressBack } = await mountApp();
    expect(await screen.findByRole("heading", EPISODE_HEADING)).toBeTruthy();

    await pressBack();

    expect(await screen.findByTestId("upcoming-row")).toBeTruthy();
    expect(screen.queryByRole("heading", EPISODE_HEADING)).toBeNull();
  }

  test("from a tapped alert", async () => {
    const app = startProcess(await seedDatabase());
    await app.notifications.tapNotification({ data: { episodeId: 101 } });

    await expectEpisodeAboveTabs(app);
  });

  test("from an icon shortcut", async () => {
    const app = startProcess(await seedDatabase());
    app.quickActions.initial = SHORTCUT_ACTION;

    await expectEpisodeAboveTabs(app);
  });
});
