import { setImmediate as flushPromises } from "node:timers/promises";

import { loadFreshModule } from "../support/load-fresh-module";
import { installTaskModules, TASK_RESULTS } from "../support/native-modules";

function loadAdapter() {
  const native = installTaskModules();
  const adapter = loadFreshModule<
    typeof import("@/adapters/background-refresh")
  >("@/adapters/background-refresh");
  const runRefresh = jest.fn(async () => undefined);
  adapter.registerBackgroundRefresh(runRefresh);
  return { native, runRefresh };
}

test("the task is registered with an interval of 360 minutes", async () => {
  const { native } = loadAdapter();

  await flushPromises();

  expect(native.registerTaskAsync).toHaveBeenCalledWith("cuelight-refresh", {
    minimumInterval: 360,
  });
});

test("a refresh that resolves is reported as a success", async () => {
  const { native } = loadAdapter();

  expect(await native.runTask("cuelight-refresh")).toBe(TASK_RESULTS.success);
});

test("a refresh that rejects is reported as a failure", async () => {
  const { native, runRefresh } = loadAdapter();
  runRefresh.mockRejectedValue(new Error("database is locked"));

  expect(await native.runTask("cuelight-refresh")).toBe(TASK_RESULTS.failure);
});

test("a refused registration is logged instead of thrown", async () => {
  const logWarning = jest
    .spyOn(console, "warn")
    .mockImplementationOnce(() => undefined);
  const error = new Error("Background tasks are not configured");
  loadAdapter().native.registerTaskAsync.mockRejectedValue(error);

  await flushPromises();

  expect(logWarning).toHaveBeenCalledWith(expect.any(String), error);
});
