import { loadFreshModule } from "../support/load-fresh-module";
import { installNetworkModule } from "../support/native-modules";

function loadAdapter(regionCode: string | null = "US") {
  const calendar = { timeZone: "America/New_York" };
  jest.doMock("expo-localization", () => ({
    getCalendars: () => [{ ...calendar }],
    getLocales: () => [{ regionCode }],
  }));
  const network = installNetworkModule();
  const adapter =
    loadFreshModule<typeof import("@/adapters/device")>("@/adapters/device");
  return { ...adapter, calendar, network };
}

test("the clock follows a change of zone", () => {
  const { calendar, deviceClock } = loadAdapter();
  expect(deviceClock.getTimeZone()).toBe("America/New_York");

  calendar.timeZone = "Europe/Berlin";

  expect(deviceClock.getTimeZone()).toBe("Europe/Berlin");
});

test.each([
  [true, { type: "WIFI", isConnected: true }],
  [true, { type: "UNKNOWN", isConnected: false }],
  [false, { type: "NONE", isConnected: false }],
])("isOnline is %s for %j", async (expected, state) => {
  const { deviceConnectivity, network } = loadAdapter();
  network.getNetworkStateAsync.mockResolvedValue(state);

  expect(await deviceConnectivity.isOnline()).toBe(expected);
});

test("connection changes are reported until the listener unsubscribes", async () => {
  const { deviceConnectivity, network } = loadAdapter();
  const listener = jest.fn();
  const unsubscribe = deviceConnectivity.subscribeToChanges(listener);

  await network.emit("onNetworkStateChanged", { type: "NONE" });
  await network.emit("onNetworkStateChanged", { type: "CELLULAR" });
  unsubscribe();
  await network.emit("onNetworkStateChanged", { type: "WIFI" });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ["GB", "GB"],
  ["419", "US"],
  [null, "US"],
])(
  "the locale's region %s gives the region code %s",
  (regionCode, expected) => {
    expect(loadAdapter(regionCode).deviceRegionCode).toBe(expected);
  },
);
