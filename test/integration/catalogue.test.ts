import { createTvmazeCatalogue } from "@/adapters/tvmaze/catalogue";
import {
  createRequestScheduler,
  DEFAULT_TIMING,
} from "@/adapters/tvmaze/request-scheduler";
import { DAY_MS } from "@/constants/durations";
import { CatalogueError, type RequestPriority } from "@/model";
import { buildEntry, buildShow } from "@/test/catalogue/builders";
import type { HarnessOptions } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

async function startClient(options: HarnessOptions = {}) {
  const entries = [buildEntry(1, "Harbour Lights", ["2027-01-09T01:00Z"])];
  const { adapters, server } = await startHarness({ entries, ...options });
  return { catalogue: adapters.catalogue, server };
}

describe("responses", () => {
  test.each([
    [{ premiered: "2027-01-01" }, { premiereYear: 2027 }],
    [
      { network: null, webChannel: { name: "Streamly", country: null } },
      { network: "Streamly" },
    ],
    [{ status: "In Development" }, { status: "InDevelopment" }],
    [{ status: "To Be Determined" }, { status: "ToBeDetermined" }],
    [{ status: "On Hiatus" }, { status: "ToBeDetermined" }],
    [
      { premiered: null, image: null, summary: "" },
      { premiereYear: null, posterUrl: null, summaryHtml: null },
    ],
  ])("a show with %j is read as %j", async (fields, expected) => {
    const { catalogue } = await startClient({
      entries: [buildEntry(1, "Law & Order?", [], fields)],
    });

    expect(
      await catalogue.searchShows("law & order?", "interactive"),
    ).toMatchObject([expected]);
  });

  test("an episode without an airtime field has a real time", async () => {
    const episode = {
      id: 1,
      name: "Pilot",
      season: 1,
      number: 1,
      airstamp: "2025-03-04T01:00:00+00:00",
      runtime: 60,
    };
    const { catalogue } = await startClient({
      entries: [{ show: buildShow(1, "Harbour Lights"), episodes: [episode] }],
    });

    expect(await catalogue.fetchEpisodes(1, "background")).toMatchObject([
      {
        title: "Pilot",
        airstamp: Date.UTC(2025, 2, 4, 1),
        isTimeAnnounced: true,
        runtimeMin: 60,
      },
    ]);
  });
});

describe("transport", () => {
  test("requests carry the User-Agent", async () => {
    const { server } = await startClient();
    const userAgent = "Cuelight/1.0.0";
    const catalogue = createTvmazeCatalogue({
      baseUrl: server.url,
      userAgent,
      timing: { ...DEFAULT_TIMING, rateWindowMs: 1 },
    });

    await catalogue.fetchShow(1, "interactive");

    expect(server.lastUserAgent).toBe(userAgent);
  });

  test("a request with no response times out", async () => {
    const { catalogue, server } = await startClient({
      timing: { timeoutMs: 20 },
    });
    server.interceptRequest = () => "timeout";

    await expect(catalogue.fetchShow(1, "interactive")).rejects.toMatchObject({
      kind: "timeout",
    });
  });

  test.each([
    ["rateLimit", "rateLimited", 4],
    ["serverError", "httpError", 1],
    ["connectionReset", "unreachable", 1],
    ["loginPage", "invalidResponse", 1],
    ["wrongShape", "invalidResponse", 1],
  ] as const)(
    "the fault %s rejects as %s after %i requests",
    async (fault, kind, requestCount) => {
      const { catalogue, server } = await startClient();
      server.interceptRequest = () => fault;

      await expect(
        catalogue.fetchEpisodes(1, "background"),
      ).rejects.toMatchObject({ kind });
      expect(server.requests).toHaveLength(requestCount);
    },
  );

  test("the last retry after a 429 can succeed", async () => {
    const { catalogue, server } = await startClient();
    server.interceptRequest = () =>
      server.requests.length <= 3 ? "rateLimit" : undefined;

    expect(await catalogue.fetchEpisodes(1, "background")).toHaveLength(1);
  });
});

describe("scheduling with the release timing", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const respondImmediately = async () => [];
  const respondAfter1Second = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, []));
  const respondWith429 = () =>
    Promise.reject(new CatalogueError("rateLimited", "Status 429"));

  /** `sendRequests` returns an array that collects the time of each attempt, in milliseconds. */
  function createSender() {
    const scheduleRequest = createRequestScheduler(DEFAULT_TIMING);
    const startedAt = Date.now();
    let lastKey = 0;
    return function sendRequests(
      count: number,
      priority: RequestPriority,
      respond: () => Promise<unknown>,
    ) {
      const times: number[] = [];
      const send = () => {
        times.push(Date.now() - startedAt);
        return respond();
      };
      for (let index = 0; index < count; index++)
        scheduleRequest({
          key: String(++lastKey),
          priority,
          callCount: 1,
          send,
        }).catch(() => undefined);
      return times;
    };
  }

  test("a 429 is retried after 2, 4 and 8 seconds, then no more", async () => {
    const times = createSender()(1, "background", respondWith429);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(times).toEqual([0, 2000, 6000, 14_000]);
  });

  test("at most 4 requests run concurrently", async () => {
    const times = createSender()(6, "interactive", respondAfter1Second);

    await jest.advanceTimersByTimeAsync(5000);

    expect(times).toEqual([0, 0, 0, 0, 1000, 1000]);
  });

  test("a waiting retry keeps its slot", async () => {
    const sendRequests = createSender();
    sendRequests(4, "interactive", respondWith429);
    const times = sendRequests(1, "interactive", respondImmediately);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(times).toEqual([14_000]);
  });

  test("no 10 seconds hold more than 20 calls, retries included", async () => {
    const sendRequests = createSender();
    const batches = [
      sendRequests(2, "background", respondWith429),
      sendRequests(50, "background", respondImmediately),
    ];
    await jest.advanceTimersByTimeAsync(9000);
    batches.push(sendRequests(30, "interactive", respondImmediately));

    await jest.advanceTimersByTimeAsync(120_000);

    const times = batches.flat().sort((left, right) => left - right);
    const spans = times.slice(20).map((time, index) => time - times[index]);
    expect(times).toHaveLength(2 * 4 + 50 + 30);
    expect(Math.min(...spans)).toBeGreaterThan(10_000);
  });

  test("setting the clock back does not prolong the rate window", async () => {
    const sendRequests = createSender();
    sendRequests(20, "interactive", respondImmediately);
    await jest.advanceTimersByTimeAsync(11_000);

    jest.setSystemTime(Date.now() - DAY_MS);
    const times = sendRequests(1, "interactive", respondImmediately);
    await jest.advanceTimersByTimeAsync(0);

    expect(times).toHaveLength(1);
  });

  test.each([
    ["has used its calls", respondImmediately],
    ["is waiting for responses", respondAfter1Second],
    ["is waiting to retry", respondWith429],
  ])("a search is sent immediately while a refresh %s", async (_, respond) => {
    const sendRequests = createSender();
    sendRequests(100, "background", respond);
    await jest.advanceTimersByTimeAsync(500);

    const times = sendRequests(1, "interactive", respondImmediately);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(times).toEqual([500]);
  });
});
