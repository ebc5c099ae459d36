import type { AppStateStatus } from "react-native";

import type { Shortcut } from "@/model";

import { loadFreshModule } from "../support/load-fresh-module";
import { installQuickActionsModule } from "../support/native-modules";
import { describeOnPlatform } from "../support/platform";

const SHORTCUT: Shortcut = {
  name: "Harbour Lights",
  detail: "S1E2 Fri 20:00",
  route: "/episode/102",
};
const ACTION = { id: SHORTCUT.route, params: { href: SHORTCUT.route } };

function loadAdapter(appState: AppStateStatus = "active") {
  const native = installQuickActionsModule();
  const { quickActionMenu, subscribeToQuickActions } = loadFreshModule<
    typeof import("@/adapters/quick-actions")
  >("@/adapters/quick-actions");
  jest.requireActual("react-native").AppState.currentState = appState;
  const routes: string[] = [];
  return {
    native,
    routes,
    setShortcut: () => quickActionMenu.setShortcuts([SHORTCUT]),
    recordRoutes: () => subscribeToQuickActions((route) => routes.push(route)),
  };
}

test("a chosen shortcut reports its route", async () => {
  const { native, routes, setShortcut, recordRoutes } = loadAdapter();
  recordRoutes();
  await setShortcut();
  const [[action]] = native.setItems.mock.calls[0];

  await native.emit("onQuickAction", action);

  expect(routes).toEqual(["/episode/102"]);
});

test("a launch action that is set after the adapter loads is reported once", () => {
  const { native, routes, recordRoutes } = loadAdapter();
  native.initial = ACTION;

  const unsubscribe = recordRoutes();
  unsubscribe();
  recordRoutes();

  expect(routes).toEqual(["/episode/102"]);
});

test("an unsubscribed listener receives no route", async () => {
  const { native, routes, recordRoutes } = loadAdapter();
  const unsubscribe = recordRoutes();
  unsubscribe();

  await native.emit("onQuickAction", ACTION);

  expect(routes).toEqual([]);
});

describeOnPlatform("ios", () => {
  test("a title keeps the whole show name", async () => {
    const { native, setShortcut } = loadAdapter();

    await setShortcut();

    expect(native.setItems).toHaveBeenCalledWith([
      {
        ...ACTION,
        title: "Harbour Lights – S1E2 Fri 20:00",
        icon: "symbol:tv",
      },
    ]);
  });

  test("a shortcut chosen after a background refresh, before any screen mounts, is reported", async () => {
    const { native, routes, setShortcut, recordRoutes } =
      loadAdapter("background");
    await setShortcut();
    await native.emit("onQuickAction", ACTION);

    recordRoutes();

    expect(routes).toEqual(["/episode/102"]);
  });
});

describeOnPlatform("android", () => {
  test("a title shortens the show name and keeps the time", async () => {
    const { native, setShortcut } = loadAdapter();

    await setShortcut();

    expect(native.setItems).toHaveBeenCalledWith([
      { ...ACTION, title: "Harbour… – S1E2 Fri 20:00" },
    ]);
  });

  test("shortcuts are not set in the background, where there may be no Activity", async () => {
    const { native, setShortcut } = loadAdapter("background");

    await setShortcut();

    expect(native.setItems).not.toHaveBeenCalled();
  });
});
