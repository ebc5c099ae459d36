import { AxiosError, create as createAxios, isAxiosError } from "axios";
import { z, type ZodType } from "zod";

import {
  type Catalogue,
  type CatalogueEpisode,
  CatalogueError,
  type CatalogueErrorKind,
  isCatalogueError,
  type RequestPriority,
} from "@/model";
import { splitIntoChunks, yieldToEventLoop } from "@/utils";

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

const EPISODES_PER_TASK = 500;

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

function parseBody<Result>(
  path: string,
  schema: ZodType<Result>,
  body: unknown,
): Result {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new CatalogueError(
    "invalidResponse",
    `GET ${path} returned an invalid body at [${issue.path.join(".")}]: ${issue.message}`,
  );
}

/** Yields between chunks, so that a list of thousands does not block taps. */
async function parseEpisodes(
  path: string,
  items: unknown[],
): Promise<CatalogueEpisode[]> {
  const episodes: CatalogueEpisode[] = [];
  for (const chunk of splitIntoChunks(items, EPISODES_PER_TASK)) {
    if (episodes.length > 0) await yieldToEventLoop();
    episodes.push(...parseBody(path, episodeListSchema, chunk));
  }
  return episodes;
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
      return parseBody(path, schema, response.data);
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
    async fetchEpisodes(showId, priority) {
      const path = `/shows/${showId}/episodes`;
      const items = await fetchJson(path, z.array(z.unknown()), {
        params: { specials: 1 },
        priority,
      });
      return parseEpisodes(path, items);
    },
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
