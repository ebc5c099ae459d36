import { screen, waitFor } from "@testing-library/react-native";
import { startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

import { appConfig } from "@/adapters/app-config";
import { buildEpisode, type CatalogueEntry } from "@/test/catalogue/builders";

import {
  launchApp,
  openRoute,
  renderApp,
  seedLibrary,
} from "./support/launch-app";
import { describeOnPlatform } from "./support/platform";
import { HARBOUR_LIGHTS, NIGHT_OFFICE } from "./support/shows";
import {
  answerConfirmation,
  listTimePickers,
  openTab,
  pressButton,
  pressControl,
  returnToForeground,
  setSwitch,
  spinTimePicker,
} from "./support/user-actions";

jest.mock("expo-intent-launcher", () => ({
  ...jest.requireActual("expo-intent-launcher"),
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));

function launchSettings(...starred: CatalogueEntry[]) {
  return launchApp({ starred, route: "/settings" });
}

describe("alert times", () => {
  /** Stores the episodes under other dates, so that only a refresh brings those of `entry`. */
  async function launchWithStaleDates(entry: CatalogueEntry) {
    const harness = await launchSettings({
      ...entry,
      episodes: entry.episodes.map(({ id }) =>
        buildEpisode(id, "2027-02-01T17:00Z"),
      ),
    });
    harness.server.publishEntry(entry);
    return harness;
  }

  test("a refresh schedules a 20:00 episode for 19:45 with a lead time of 15 minutes", async () => {
    const harness = await launchWithStaleDates(HARBOUR_LIGHTS);
    expect(screen.getByRole("radio", { name: "15 min" })).toBeChecked();

    await pressButton("Refresh data now");

    await waitFor(() =>
      expect(harness.listPendingAlerts()).toEqual([
        "2027-01-09T00:45Z Harbour Lights S1E2 airs at 20:00",
      ]),
    );
  });

  test("a refresh holds the alert of a 02:00 episode until quiet hours end at 07:00", async () => {
    const harness = await launchWithStaleDates(NIGHT_OFFICE);
    await pressControl("radio", "At air");

    await pressButton("Refresh data now");

    await waitFor(() =>
      expect(harness.listPendingAlerts()).toEqual([
        "2027-01-09T12:00Z Night Office S1E1 aired at 02:00",
      ]),
    );
  });
});

describe("the quiet-hours picker", () => {
  async function openEndPicker() {
    const harness = await launchSettings(NIGHT_OFFICE);
    await pressButton("Quiet hours end: 07:00");
    return harness;
  }

  test("opens as the only picker, at the stored time in UTC", async () => {
    await openEndPicker();

    expect(listTimePickers().map(({ props }) => props)).toMatchObject([
      { date: "2000-01-01T07:00:00.000Z", timeZoneOffsetInMinutes: "0" },
    ]);
  });

  test("moves a held alert to the chosen time", async () => {
    const harness = await openEndPicker();

    await spinTimePicker("08:30");
    await pressButton("Set time");

    expect(
      await screen.findByLabelText("Quiet hours end: 08:30"),
    ).toBeVisible();
    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-09T13:30Z Night Office S1E1 aired at 02:00",
    ]);
  });

  test("discards the chosen time on Close", async () => {
    await openEndPicker();

    await spinTimePicker("08:30");
    await pressButton("Close");

    expect(listTimePickers()).toHaveLength(0);
    expect(screen.getByLabelText("Quiet hours end: 07:00")).toBeVisible();
  });
});

describe("a denied notification permission", () => {
  const PROMPT_TEXT = "Notifications are off in system settings";

  async function launchWithDeniedPermission() {
    const harness = await seedLibrary({ starred: [HARBOUR_LIGHTS] });
    harness.scheduler.store.setState({ permission: "denied" });
    await renderApp(harness, "/settings");
    return harness;
  }

  test("shows a prompt that opens the system settings", async () => {
    await launchWithDeniedPermission();

    expect(await screen.findByText(PROMPT_TEXT)).toBeVisible();
    await pressButton("Open system settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("once granted there, schedules the alerts on return to the foreground", async () => {
    const harness = await launchWithDeniedPermission();
    expect(harness.listPendingAlerts()).toEqual([]);
    harness.scheduler.store.setState({ permission: "granted" });

    await returnToForeground();

    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
    expect(harness.listPendingAlerts()).toHaveLength(1);
  });
});

describe("the exact-alarm row", () => {
  const spyOnVersion = () => jest.spyOn(Platform, "Version", "get");

  afterEach(() => spyOnVersion().mockRestore());

  describeOnPlatform("android", () => {
    test("opens the system page for this package", async () => {
      spyOnVersion().mockReturnValue(34);
      await launchSettings();

      await pressButton("Allow exact alarms");

      expect(startActivityAsync).toHaveBeenCalledWith(
        "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
        {
          data: `package:${appConfig.androidPackage}`,
        },
      );
    });
  });

  test("is absent on iOS and before Android 12", async () => {
    spyOnVersion().mockReturnValue(Platform.OS === "ios" ? "31.0" : 30);

    await launchSettings();

    expect(await screen.findByText("Quiet hours")).toBeVisible();
    expect(screen.queryByText("Allow exact alarms")).toBeNull();
  });
});

describe("Hide spoilers", () => {
  async function launchWithSpoilersHidden() {
    await launchSettings({
      ...HARBOUR_LIGHTS,
      episodes: HARBOUR_LIGHTS.episodes.map((episode) => ({
        ...episode,
        name: "The Keeper Drowns",
        summary: "<p>The keeper drowns at dawn.</p>",
      })),
    });
    await setSwitch("Hide spoilers", true);
  }

  test.each(["/", "/to-watch", "/show/1", "/episode/101"] as const)(
    "hides the title and summary on %s, from screen readers too",
    async (route) => {
      await launchWithSpoilersHidden();

      await openRoute(route);

      await screen.findAllByLabelText(/Title hidden/);
      expect(screen.queryAllByText(/drowns/i)).toHaveLength(0);
      expect(screen.queryAllByLabelText(/drowns/i)).toHaveLength(0);
    },
  );

  test("lets Episode detail reveal them", async () => {
    await launchWithSpoilersHidden();
    await openRoute("/episode/101");

    await pressButton("Reveal title and summary");

    expect(screen.getByText("The Keeper Drowns")).toBeVisible();
    expect(screen.getByText("The keeper drowns at dawn.")).toBeVisible();
  });
});

test("Hide specials removes a special from Upcoming and from the alerts", async () => {
  const special = buildEpisode(150, "2027-01-10T01:00Z", { number: null });
  const harness = await launchSettings({
    ...HARBOUR_LIGHTS,
    episodes: [...HARBOUR_LIGHTS.episodes, special],
  });
  expect(harness.listPendingAlerts()).toHaveLength(2);

  await setSwitch("Hide specials", true);
  await openTab("Upcoming");

  expect(await screen.findByTestId("upcoming-row")).toHaveTextContent(/S01E02/);
  expect(harness.listPendingAlerts()).toEqual([
    expect.stringContaining("S1E2"),
  ]);
});

test("the 12-hour clock applies to rows, alerts and shortcuts", async () => {
  const harness = await launchSettings(HARBOUR_LIGHTS);

  await setSwitch("12-hour clock", true);
  await openTab("Upcoming");

  expect(await screen.findByText("Fri 8 Jan 8:00 PM")).toBeVisible();
  expect(harness.listPendingAlerts()).toEqual([
    expect.stringContaining("airs at 8:00 PM"),
  ]);
  expect(harness.device.shortcuts[0].detail).toBe("S1E2 Fri 8:00 PM");
});

describe("Delete all data", () => {
  test.each([
    ["Cancel", 1],
    ["Delete", 0],
  ])(
    "answered with %s leaves %i of one show and its alert",
    async (answer, expectedCount) => {
      const harness = await launchSettings(HARBOUR_LIGHTS);

      await pressButton("Delete all data");
      await answerConfirmation(answer);

      expect(
        await screen.findByText(`${expectedCount} of 5 shows starred`),
      ).toBeVisible();
      expect(harness.listPendingAlerts()).toHaveLength(expectedCount);
    },
  );
});
