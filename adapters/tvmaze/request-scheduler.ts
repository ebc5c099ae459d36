import { QueryClient } from "@tanstack/react-query";
import PQueue from "p-queue";

import { SECOND_MS } from "@/constants/durations";
import { MAX_CONCURRENT_REQUESTS } from "@/constants/limits";
import { isCatalogueError, type RequestPriority } from "@/model";

const MAX_CALLS_PER_WINDOW = 20;
/** Capacity that background requests cannot use, so that a search never waits for them. */
const RESERVED_SLOTS = 1;
const RESERVED_CALLS = 3;

export type RequestTiming = {
  timeoutMs: number;
  rateWindowMs: number;
  retryDelaysMs: number[];
};

export const DEFAULT_TIMING: RequestTiming = {
  timeoutMs: 20 * SECOND_MS,
  // TVmaze's window is 10 s; the rest absorbs variation in latency.
  rateWindowMs: 10.5 * SECOND_MS,
  retryDelaysMs: [2 * SECOND_MS, 4 * SECOND_MS, 8 * SECOND_MS],
};

type ScheduledRequest<Result> = {
  key: string;
  priority: RequestPriority;
  /** How many calls it counts as; a redirect makes two. */
  callCount: number;
  send(): Promise<Result>;
};

type RequestScheduler = <Result>(
  request: ScheduledRequest<Result>,
) => Promise<Result>;

/**
 * Each permit is held for `windowMs`. p-queue's own `interval` option reads
 * `Date.now()`, so it would block for as long as the clock has been set back.
 */
function createRateLimiter(
  permitCount: number,
  windowMs: number,
): (priority?: number) => Promise<void> {
  const permits = new PQueue({ concurrency: permitCount });
  return (priority = 0) =>
    new Promise((grantPermit) => {
      function holdPermit(): Promise<void> {
        grantPermit();
        return new Promise((resolve) => setTimeout(resolve, windowMs));
      }
      void permits.add(holdPermit, { priority });
    });
}

/** Applies the concurrency limit, the rate limit and the retries after a 429. */
export function createRequestScheduler({
  rateWindowMs,
  retryDelaysMs,
}: RequestTiming): RequestScheduler {
  const slots = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  const backgroundSlots = new PQueue({
    concurrency: MAX_CONCURRENT_REQUESTS - RESERVED_SLOTS,
  });
  const acquirePermit = createRateLimiter(MAX_CALLS_PER_WINDOW, rateWindowMs);
  const acquireBackgroundPermit = createRateLimiter(
    MAX_CALLS_PER_WINDOW - RESERVED_CALLS,
    rateWindowMs,
  );
  const retryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        networkMode: "always",
        structuralSharing: false,
        retry: (failureCount, error) =>
          isCatalogueError(error, "rateLimited") &&
          failureCount < retryDelaysMs.length,
        retryDelay: (failureCount) => retryDelaysMs[failureCount],
      },
    },
  });

  async function sendWithinRateLimit<Result>({
    priority,
    callCount,
    send,
  }: ScheduledRequest<Result>): Promise<Result> {
    for (let index = 0; index < callCount; index++) {
      if (priority === "background") await acquireBackgroundPermit();
      await acquirePermit(priority === "interactive" ? 1 : 0);
    }
    return send();
  }

  return (request) => {
    // The retries run inside the task, so that a waiting retry keeps its slot.
    const sendWithRetries = (): ReturnType<typeof request.send> =>
      retryClient.fetchQuery({
        queryKey: [request.key, request.priority],
        queryFn: () => sendWithinRateLimit(request),
      });
    return request.priority === "interactive"
      ? slots.add(sendWithRetries, { priority: 1 })
      : backgroundSlots.add(() => slots.add(sendWithRetries));
  };
}
