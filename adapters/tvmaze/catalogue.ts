import { AxiosError, create as createAxios, isAxiosError } from "axios";
import type { ZodType } from "zod";

import {
  type Catalogue,
  CatalogueError,
  type CatalogueErrorKind,
  isCatalogueError,
  type RequestPriority,
} from "@/model";

import {
  createRequestScheduler,
  DEFAULT_TIMING,
  type RequestTiming,
} from "./request-scheduler";
import {
  broadcastScheduleSchema,
  episodeListSchema,
  searchResultsSchema,
  showSchema,
  streamingScheduleSchema,
  updatesSchema,
} from "./schemas";

type CatalogueOptions = {
  baseUrl: string;
  /** Omitted in a browser, which does not let a page set it. */
  userAgent?: string;
  timing?: RequestTiming;
};

type RequestOptions = {
  params?: Record<string, string | number>;
  priority: RequestPriority;
  callCount?: number;
};

function classifyError(error: unknown): CatalogueErrorKind {
  if (!isAxiosError(error)) return "unreachable";
  if (error.code === AxiosError.ETIMEDOUT) return "timeout";
  if (!error.response) return "unreachable";
  if (error.response.status === 429) return "rateLimited";
  return error.response.status === 404 ? "notFound" : "httpError";
}

export function createTvmazeCatalogue({
  baseUrl,
  userAgent,
  timing = DEFAULT_TIMING,
}: CatalogueOptions): Catalogue {
  const scheduleRequest = createRequestScheduler(timing);
  const http = createAxios({
    baseURL: baseUrl,
    timeout: timing.timeoutMs,
    headers: { "User-Agent": userAgent },
    transitional: { clarifyTimeoutError: true },
  });

  function fetchJson<Result>(
    path: string,
    schema: ZodType<Result>,
    { params, priority, callCount = 1 }: RequestOptions,
  ): Promise<Result> {
    // Messages omit `params`, so that no search text can reach a crash report.
    async function sendRequest(): Promise<Result> {
      const response = await http
        .get(path, { params })
        .catch((error: Error) => {
          throw new CatalogueError(
            classifyError(error),
            `GET ${path} failed: ${error.message}`,
          );
        });
      const body = schema.safeParse(response.data);
      if (body.success) return body.data;
      const [issue] = body.error.issues;
      throw new CatalogueError(
        "invalidResponse",
        `GET ${path} returned an invalid body at [${issue.path.join(".")}]: ${issue.message}`,
      );
    }
    return scheduleRequest({
      key: JSON.stringify([path, params]),
      priority,
      callCount,
      send: sendRequest,
    });
  }

  return {
    searchShows: (query, priority) =>
      fetchJson("/search/shows", searchResultsSchema, {
        params: { q: query },
        priority,
      }),
    fetchShow: (showId, priority) =>
      fetchJson(`/shows/${showId}`, showSchema, { priority }),
    fetchEpisodes: (showId, priority) =>
      fetchJson(`/shows/${showId}/episodes`, episodeListSchema, {
        params: { specials: 1 },
        priority,
      }),
    fetchUpdates: (since) =>
      fetchJson("/updates/shows", updatesSchema, {
        params: { since },
        priority: "background",
      }),
    lookupShow: (externalId) =>
      fetchJson("/lookup/shows", showSchema, {
        params: externalId,
        priority: "background",
        callCount: 2,
      }).catch((error) => {
        if (isCatalogueError(error, "notFound")) return null;
        throw error;
      }),
    fetchBroadcastSchedule: (date, country) =>
      fetchJson("/schedule", broadcastScheduleSchema, {
        params: { country, date },
        priority: "interactive",
      }),
    async fetchStreamingSchedule(date, regionCode) {
      const entries = await fetchJson(
        "/schedule/web",
        streamingScheduleSchema,
        { params: { date }, priority: "interactive" },
      );
      return entries.filter(
        ({ streamerRegionCode }) =>
          streamerRegionCode === null || streamerRegionCode === regionCode,
      );
    },
  };
}
