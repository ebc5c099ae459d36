import { act, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking, Platform } from "react-native";

import { HOUR_MS } from "@/constants/durations";
import { SHOW_COLORS } from "@/constants/palette";
import { buildEntry } from "@/test/catalogue/builders";
import { formatShortcutTitle } from "@/utils";

import {
  launchApp,
  openRoute,
  renderApp,
  seedLibrary,
} from "./support/launch-app";
import { describeOnPlatform } from "./support/platform";
import { HARBOUR_LIGHTS, NIGHT_OFFICE, OLD_ROADS } from "./support/shows";
import { suspendNextCall } from "./support/suspend-next-call";
import {
  answerConfirmation,
  enterSearchText,
  findConfirmation,
  getRefreshControl,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  returnToForeground,
  sendEvent,
  setSwitch,
  spinTimePicker,
} from "./support/user-actions";

const EMPTY_UPCOMING_TEXT = "Star a show to see upcoming episodes";
const FIRST_EPISODE_TICK = "Mark Harbour Lights, season 1, episode 1 watched";

function failStatements(pattern: RegExp) {
  return (sql: string) => {
    if (pattern.test(sql)) throw new Error("disk I/O error");
  };
}

describe("Upcoming", () => {
  test("a fresh install shows the empty state with a Search button", async () => {
    await launchApp();

    expect(await screen.findByText(EMPTY_UPCOMING_TEXT)).toBeVisible();
    await pressButton("Search");
    expect(await screen.findByLabelText("Search shows")).toBeVisible();
  });

  test("a row shows the air time in the device's zone", async () => {
    await launchApp({
      now: "2025-03-01T12:00Z",
      timeZone: "Etc/GMT+5",
      starred: [buildEntry(1, "Harbour Lights", ["2025-03-04T01:00:00Z"])],
    });

    expect(await screen.findByTestId("upcoming-row")).toHaveTextContent(
      /Mon 3 Mar 20:00/,
    );
  });

  test("an undated show is absent, and Shows lists it with no upcoming date", async () => {
    await launchApp({ starred: [HARBOUR_LIGHTS, OLD_ROADS] });

    expect(await screen.findByTestId("upcoming-row")).toHaveTextContent(
      /Harbour Lights/,
    );
    await openTab("Shows");
    expect(await screen.findByLabelText(/^Old Roads/)).toHaveTextContent(
      /No upcoming date/,
    );
  });

  test("pulling to refresh shows a changed air time", async () => {
    const { server } = await launchApp({ starred: [NIGHT_OFFICE] });
    server.publishEntry(buildEntry(2, "Night Office", ["2027-01-12T02:00Z"]));

    await pullToRefresh();

    expect(await screen.findByText("Mon 11 Jan 21:00")).toBeVisible();
  });

  test("a failed pull keeps the list, stops the spinner and shows the error banner", async () => {
    const { server } = await launchApp({ starred: [NIGHT_OFFICE] });
    server.interceptRequest = () => "serverError";

    await pullToRefresh();

    expect(
      await screen.findByText("Couldn't update – showing saved data"),
    ).toBeVisible();
    expect(screen.getByTestId("upcoming-row")).toHaveTextContent(
      /Night Office/,
    );
    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  test("returning to the foreground in another zone updates the row and its alert", async () => {
    const harness = await launchApp({ starred: [HARBOUR_LIGHTS] });
    harness.device.timeZone = "Europe/Berlin";

    await returnToForeground();

    expect(await screen.findByText("Sat 9 Jan 02:00")).toBeVisible();
    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-09T06:00Z Harbour Lights S1E2 aired at 02:00",
    ]);
  });

  test("an offline launch shows the cached list, and Search needs a connection", async () => {
    const harness = await seedLibrary({ starred: [HARBOUR_LIGHTS] });
    await harness.services.refresh.refreshLibrary();
    harness.setOnline(false);
    await harness.restartServices();

    await renderApp(harness);

    expect(
      await screen.findByText("Offline – last updated today 12:00"),
    ).toBeVisible();
    expect(screen.getByTestId("upcoming-row")).toHaveTextContent(
      /Harbour Lights/,
    );
    await pressButton("Find a show");
    expect(await screen.findByText("Search needs a connection")).toBeVisible();
  });

  test("the icon shortcuts list the next three shows, and one opens its episode", async () => {
    const { device, entryRoutes } = await launchApp({
      starred: [
        buildEntry(5, "Far Shore", ["2027-01-13T02:00Z"]),
        buildEntry(4, "Deep Field", ["2027-01-12T02:00Z"]),
        NIGHT_OFFICE,
        HARBOUR_LIGHTS,
      ],
    });

    expect(
      device.shortcuts.map((shortcut) => formatShortcutTitle(shortcut)),
    ).toEqual([
      "Harbour Lights – S1E2 Fri 20:00",
      "Night Office – S1E1 Sat 02:00",
      "Deep Field – S1E1 Mon 21:00",
    ]);
    await act(async () => entryRoutes.emit(device.shortcuts[1].route));
    expect(
      await screen.findByRole("heading", { name: /Episode 201/ }),
    ).toBeVisible();
  });
});

describe("Search", () => {
  test("a starred result appears in Shows, and in Upcoming with its colour", async () => {
    await launchApp({
      entries: [HARBOUR_LIGHTS, NIGHT_OFFICE],
      route: "/search",
    });

    await enterSearchText("office");
    await pressButton("Star Night Office");
    await pressButton("Close");

    const row = await screen.findByTestId("upcoming-row");
    expect(row).toHaveTextContent(/Night Office.*S01E01/);
    expect(within(row).getByTestId("color-bar")).toHaveStyle({
      backgroundColor: SHOW_COLORS[0].hex,
    });
    await openTab("Shows");
    expect(await screen.findByTestId("show-row")).toHaveTextContent(
      /Night Office/,
    );
  });

  test("a pending search shows a spinner instead of the previous answer", async () => {
    const { services } = await launchApp({
      entries: [NIGHT_OFFICE],
      route: "/search",
    });
    await enterSearchText("zzzz");
    await screen.findByText("No shows found");
    suspendNextCall(services.discovery, "searchShows");

    await enterSearchText("office");

    expect(await screen.findByLabelText("Searching")).toBeVisible();
  });

  test("On today lists only today's shows, most popular first", async () => {
    await launchApp({
      entries: [
        buildEntry(4, "Deep Field", ["2027-01-08T20:00Z"], { weight: 10 }),
        buildEntry(5, "Far Shore", ["2027-01-08T22:00Z"], { weight: 90 }),
        OLD_ROADS,
      ],
      route: "/search",
    });

    const rows = await screen.findAllByTestId("search-result");

    expect(screen.getByText("On today")).toBeVisible();
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Far Shore/);
    expect(rows[1]).toHaveTextContent(/Deep Field/);
  });
});

describe("watched marks", () => {
  test("a swiped episode leaves To Watch and is ticked in Show detail", async () => {
    await launchApp({ starred: [HARBOUR_LIGHTS], route: "/to-watch" });

    await sendEvent(
      await screen.findByTestId("to-watch-row"),
      "swipeableWillOpen",
    );

    expect(await screen.findByText("All caught up")).toBeVisible();
    await openRoute("/show/1");
    expect(await screen.findByLabelText(FIRST_EPISODE_TICK)).toBeChecked();
  });

  describe("Undo after two ticks in To Watch", () => {
    let tappedAt = performance.now();

    async function tickTwice(intervalMs: number) {
      await launchApp({
        starred: [
          buildEntry(4, "Deep Field", [
            "2027-01-05T01:00Z",
            "2027-01-06T01:00Z",
          ]),
        ],
        route: "/to-watch",
      });
      tappedAt += HOUR_MS;
      await jest.mocked(performance.now).withImplementation(
        () => tappedAt,
        async () => {
          await pressControl("checkbox", /episode 1 watched/);
          tappedAt += intervalMs;
          await pressControl("checkbox", /episode 2 watched/);
        },
      );
    }

    test("reverts both marks of a double tap", async () => {
      await tickTwice(150);
      await screen.findByText("2 episodes marked watched");

      await pressButton("Undo");

      expect(await screen.findByText("2 unwatched")).toBeVisible();
    });

    test("reverts only the second of two separate taps", async () => {
      await tickTwice(1000);
      await screen.findByText("S01E02 marked watched");

      await pressButton("Undo");

      expect(await screen.findByTestId("to-watch-row")).toHaveTextContent(
        /S01E02/,
      );
    });
  });

  test("ticking a show in Up next advances it to the following episode", async () => {
    await launchApp({ starred: [OLD_ROADS], route: "/to-watch" });
    await pressControl("radio", "Up next");

    await pressControl(
      "checkbox",
      "Mark Old Roads, season 1, episode 1 watched",
    );

    expect(await screen.findByTestId("up-next-row")).toHaveTextContent(
      /S01E02.*2 left/,
    );
  });

  test("a failed write reverts the optimistic tick and says so", async () => {
    const { sqlite } = await launchApp({
      starred: [HARBOUR_LIGHTS],
      route: "/show/1",
    });
    sqlite.interceptStatement = failStatements(/INSERT.*watch_mark/);
    const resumeWrite = suspendNextCall(sqlite, "execAsync");

    await pressControl("checkbox", FIRST_EPISODE_TICK);
    expect(screen.getByLabelText(FIRST_EPISODE_TICK)).toBeChecked();
    resumeWrite();

    expect(
      await screen.findByText("Couldn't save that. Nothing was changed."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(FIRST_EPISODE_TICK)).not.toBeChecked();
  });

  test("Statistics totals the watched and the waiting episodes", async () => {
    await launchApp({
      starred: [OLD_ROADS, HARBOUR_LIGHTS],
      route: "/episode/301",
    });
    await setSwitch("Watched", true);

    await openRoute("/statistics");

    const [episodes, hoursWatched, hoursWaiting] =
      await screen.findAllByTestId("total-tile");
    expect(episodes).toHaveTextContent("1Episodes watched");
    expect(hoursWatched).toHaveTextContent("1Hours watched");
    expect(hoursWaiting).toHaveTextContent("2Hours waiting");
    expect(screen.getByLabelText("January 2027: 1 episode")).toBeVisible();
  });
});

describe("Show detail", () => {
  const launchShowDetail = () =>
    launchApp({ starred: [HARBOUR_LIGHTS], route: "/show/1" });

  test("returning through an episode's show row leaves one Back to the tabs", async () => {
    await launchShowDetail();
    await pressButton(/^season 1, episode 1/);

    await pressButton(/^Harbour Lights/);
    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Upcoming" })).toBeVisible();
  });

  test("opened from an episode, it leads back to that episode", async () => {
    await launchApp({
      starred: [HARBOUR_LIGHTS, NIGHT_OFFICE],
      route: "/show/2",
    });
    await openRoute("/episode/101");

    await pressButton(/^Harbour Lights/);
    await pressButton("Back");

    expect(screen.getByRole("heading", { name: /Episode 101/ })).toBeVisible();
  });

  test("the unstar confirmation puts Cancel before the destructive choice", async () => {
    await launchShowDetail();

    await pressButton("Unstar Harbour Lights");

    expect(await findConfirmation()).toMatchObject({
      title: "Unstar Harbour Lights?",
      buttons: [
        { text: "Cancel", style: "cancel" },
        { text: "Unstar", style: "destructive" },
      ],
    });
  });

  test("cancelling the unstar confirmation keeps the show and its alert", async () => {
    const harness = await launchShowDetail();

    await pressButton("Unstar Harbour Lights");
    await answerConfirmation("Cancel");

    expect(screen.getByLabelText("Unstar Harbour Lights")).toBeVisible();
    expect(harness.listPendingAlerts()).toHaveLength(1);
  });

  test("unstarring cancels the alerts and removes the episodes from both lists", async () => {
    const harness = await launchShowDetail();
    expect(harness.listPendingAlerts()).toHaveLength(1);

    await pressButton("Unstar Harbour Lights");
    await answerConfirmation("Unstar");
    await pressButton("Back");

    expect(harness.listPendingAlerts()).toEqual([]);
    expect(await screen.findByText(EMPTY_UPCOMING_TEXT)).toBeVisible();
    await openTab("To Watch");
    expect(await screen.findByText("All caught up")).toBeVisible();
  });

  test.each([
    ["Muted", []],
    [
      "Season premieres only",
      ["2027-01-09T00:45Z Deep Field S1E1 airs at 20:00"],
    ],
  ])(
    "the alert mode %s reduces the show's alerts",
    async (mode, expectedAlerts) => {
      const harness = await launchApp({
        starred: [
          buildEntry(4, "Deep Field", [
            "2027-01-09T01:00Z",
            "2027-01-16T01:00Z",
          ]),
        ],
        route: "/show/4",
      });

      await pressButton("Alerts");
      await pressControl("radio", mode);

      expect(harness.listPendingAlerts()).toEqual(expectedAlerts);
    },
  );

  test("shifting the air time moves the Upcoming row and its alert", async () => {
    const harness = await launchShowDetail();

    await pressButton("Air time");
    await pressButton("One day later");
    await pressButton("One hour later");
    await pressButton("Save");
    await pressButton("Back");

    expect(await screen.findByTestId("upcoming-row")).toHaveTextContent(
      /Sat 9 Jan 21:00 · your time/,
    );
    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-10T01:45Z Harbour Lights S1E2 airs at 21:00",
    ]);
  });

  test("an arrival time from the picker replaces the announced time", async () => {
    const harness = await launchShowDetail();

    await pressButton("Air time");
    await pressControl("radio", "Set a time");
    await pressButton("Arrival time: 09:00");
    await spinTimePicker("18:30");
    await pressButton("Set time");
    await pressButton("Save");

    expect(harness.listPendingAlerts()).toEqual([
      "2027-01-08T23:15Z Harbour Lights S1E2 airs at 18:30",
    ]);
  });

  describeOnPlatform("ios", () => {
    test("Buy latest episode opens the Apple TV search", async () => {
      await launchShowDetail();

      await pressButton("Buy latest episode");

      expect(Linking.openURL).toHaveBeenCalledWith(
        "https://tv.apple.com/search?term=Harbour%20Lights%20season%201%20episode%201",
      );
    });
  });

  describeOnPlatform("android", () => {
    test.each([
      ["Google Play", "https://play.google.com/store/search?c=movies&q="],
      ["Prime Video", "https://www.amazon.com/s?i=instant-video&k="],
    ])(
      "Buy latest episode offers the %s search",
      async (storeName, searchUrl) => {
        await launchShowDetail();

        await pressButton("Buy latest episode");
        await pressButton(storeName);

        expect(Linking.openURL).toHaveBeenCalledWith(
          `${searchUrl}Harbour%20Lights%20season%201%20episode%201`,
        );
      },
    );
  });

  test("a store link that fails to open shows a toast", async () => {
    await launchShowDetail();
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error("No application handles the URL"));

    await pressButton("Buy latest episode");
    if (Platform.OS === "android") await pressButton("Google Play");

    expect(await screen.findByText("Couldn't open store")).toBeOnTheScreen();
  });
});

test("Shows prints no progress for a show that has not aired", async () => {
  await launchApp({ starred: [NIGHT_OFFICE], route: "/shows" });

  expect(await screen.findByTestId("show-row")).toHaveTextContent(
    /Tomorrow 02:00$/,
  );
});

test("leaving during an import says that it has stopped", async () => {
  const { device, services } = await launchApp({ route: "/backup" });
  device.filesToPick = [
    {
      name: "history.zip",
      byteCount: 0,
      readBytes: async () => new Uint8Array(),
    },
  ];
  suspendNextCall(services.imports, "prepareImport");
  await pressButton(/^Import a file/);

  await act(async () => router.back());

  expect(await screen.findByText(/^Import stopped/)).toBeOnTheScreen();
});

describe("a screen that throws", () => {
  async function openFailingScreen() {
    const harness = await launchApp({ starred: [HARBOUR_LIGHTS] });
    harness.sqlite.interceptStatement = failStatements(/watch_mark/);
    // React logs each error that a boundary catches.
    const logError = jest
      .spyOn(console, "error")
      .mockImplementationOnce(() => undefined);
    await openRoute("/episode/101");
    await screen.findByText("Something went wrong");
    logError.mockRestore();
    harness.sqlite.interceptStatement = () => undefined;
  }

  test("offers a way back to the tabs", async () => {
    await openFailingScreen();

    await pressButton("Back");

    expect(await screen.findByTestId("upcoming-row")).toBeVisible();
  });

  test("recovers on Try again", async () => {
    await openFailingScreen();

    await pressButton("Try again");

    expect(
      await screen.findByRole("heading", { name: /Episode 101/ }),
    ).toBeVisible();
  });
});
