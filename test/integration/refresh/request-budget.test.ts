import { createTvmazeCatalogue } from "@/adapters/tvmaze/catalogue";
import { DEFAULT_TIMING } from "@/adapters/tvmaze/request-scheduler";
import { changeSettings } from "@/test/integration/helpers";
import { startHarness } from "@/test/support/start-harness";

import {
  advanceHours,
  buildOneEpisodeShows,
  listUpdatedShowIds,
  publishNewAirTimes,
  recordEpisodeWrites,
  runRefresh,
} from "./refresh-helpers";

/** Scales the server's window and the client's alike. */
const TIME_SCALE = 1 / 25;
const SERVER_WINDOW_MS = 10_000 * TIME_SCALE;

/** 200 shows whose records are over a week old, on a server that allows 20 calls per window. */
async function startRateLimitedLibrary() {
  const entries = buildOneEpisodeShows(200);
  const harness = await startHarness({ entries });
  // Avoids a re-plan for each star.
  await changeSettings(harness, { notificationsOn: false });
  await harness.starShows(...entries.map(({ show }) => show.id));
  advanceHours(harness, 8 * 24);

  harness.adapters.catalogue = createTvmazeCatalogue({
    baseUrl: harness.server.url,
    timing: {
      ...DEFAULT_TIMING,
      rateWindowMs: DEFAULT_TIMING.rateWindowMs * TIME_SCALE,
    },
  });
  await harness.restartServices();

  const callTimes: number[] = [];
  const refusedRequests: string[] = [];
  harness.server.interceptRequest = (request) => {
    const now = performance.now();
    callTimes.push(now);
    if (callTimes.filter((time) => time > now - SERVER_WINDOW_MS).length <= 20)
      return undefined;
    refusedRequests.push(request);
    return "rateLimit";
  };
  return { harness, refusedRequests };
}

test("200 unchanged shows cost one request and no episode write", async () => {
  const { harness } = await startRateLimitedLibrary();
  const listWrittenIds = recordEpisodeWrites(harness);

  expect(await runRefresh(harness)).toEqual(["/updates/shows?since=month"]);
  expect(listWrittenIds()).toEqual([]);
});

test("20 changed shows among 200 cost at most 41 requests and no 429", async () => {
  const { harness, refusedRequests } = await startRateLimitedLibrary();
  publishNewAirTimes(harness, 20);

  const requests = await runRefresh(harness);

  expect(listUpdatedShowIds(harness)).toHaveLength(20);
  expect(requests.length).toBeLessThanOrEqual(41);
  expect(refusedRequests).toEqual([]);
});
