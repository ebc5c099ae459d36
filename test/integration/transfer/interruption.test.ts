import type { TaskControl } from "@/model";
import {
  addDaysToNow,
  buildEntries,
  findShow,
  listMarks,
  listShowIds,
  NOW,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

import {
  createControl,
  createHistoryFile,
  importFile,
  preparePlan,
  runPlan,
} from "./transfer-helpers";

const SHOW_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const FILE = createHistoryFile(SHOW_IDS);
let harness: Harness;

beforeEach(async () => {
  harness = await startHarness({
    entries: buildEntries(SHOW_IDS.length, [-900]),
  });
});

function cancelAtFirstProgress(): TaskControl {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

function countRequests(path: string) {
  return harness.server.requests.filter((request) => request.includes(path))
    .length;
}

test("matching and merging each report progress up to the total", async () => {
  const onMatchProgress = jest.fn();
  const onMergeProgress = jest.fn();

  const plan = await harness.services.imports.prepareImport(
    [FILE],
    createControl(onMatchProgress),
  );
  await runPlan(harness, plan!, {}, createControl(onMergeProgress));

  const expected = { completedCount: 9, totalCount: 9 };
  expect(onMatchProgress).toHaveBeenLastCalledWith(expected);
  expect(onMergeProgress).toHaveBeenLastCalledWith(expected);
});

test("cancelled matching continues without repeating a lookup", async () => {
  expect(
    await harness.services.imports.prepareImport(
      [FILE],
      cancelAtFirstProgress(),
    ),
  ).toBeNull();
  expect(countRequests("/lookup")).toBeLessThan(9);

  const { entries } = await preparePlan(harness, FILE);

  expect(entries.map(({ show }) => show?.id)).toEqual(SHOW_IDS);
  expect(countRequests("/lookup")).toBe(9);
});

test("a lookup that fails after the user has cancelled is not reported", async () => {
  const controller = new AbortController();
  harness.server.interceptRequest = () => {
    controller.abort();
    return "connectionReset";
  };

  expect(
    await harness.services.imports.prepareImport([FILE], {
      ...createControl(),
      signal: controller.signal,
    }),
  ).toBeNull();
});

test("cancelled merging keeps whole shows and reports the rest", async () => {
  const results = await runPlan(
    harness,
    await preparePlan(harness, FILE),
    {},
    cancelAtFirstProgress(),
  );

  const storedCount = (await listShowIds(harness)).length;
  expect(storedCount).toBeGreaterThan(0);
  expect(storedCount).toBeLessThan(9);
  expect(listMarks(harness)).toHaveLength(storedCount);
  expect(results.filter(({ outcome }) => outcome === "cancelled")).toHaveLength(
    9 - storedCount,
  );
});

test("cancelled merging continues after a restart without fetching a show twice", async () => {
  await runPlan(
    harness,
    await preparePlan(harness, FILE),
    {},
    cancelAtFirstProgress(),
  );
  await harness.restartServices();

  await importFile(harness, FILE);

  expect(listMarks(harness)).toHaveLength(9);
  expect(countRequests("/episodes")).toBe(9);
});

test("a show whose episodes fail to load is skipped, and arrives in the next run", async () => {
  harness.server.interceptRequest = (request) =>
    request.startsWith("/shows/2/episodes") ? "serverError" : undefined;
  const results = await importFile(harness, FILE);
  expect(results[1].outcome).toBe("failed");
  expect(await listShowIds(harness)).toEqual([1, 3, 4, 5, 6, 7, 8, 9]);

  harness.server.interceptRequest = () => undefined;
  await importFile(harness, FILE);

  expect(listMarks(harness)).toHaveLength(9);
});

test("a show imported across a suspension counts as fetched at its request", async () => {
  const plan = await preparePlan(harness, createHistoryFile([1]));
  harness.server.interceptRequest = async () => {
    harness.device.now = addDaysToNow(1);
  };

  await runPlan(harness, plan);

  expect(await findShow(harness, 1)).toMatchObject({ lastFetchedAt: NOW });
});
