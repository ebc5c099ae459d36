import { DAY_MS } from "@/constants/durations";
import { foldText } from "@/utils/common/text.util";

import type { CatalogueEntry } from "./builders";

type CatalogueData = {
  entries: Map<number, CatalogueEntry>;
  responses: Map<string, any>;
  getNow(): number;
};

type RouteResult = { status: number; body: unknown; location?: string };

const NOT_FOUND = {
  status: 404,
  body: { name: "Not Found", message: "", code: 0, status: 404 },
};
const WINDOW_DAYS: Record<string, number> = { day: 1, week: 7, month: 30 };

function searchShows(entries: CatalogueEntry[], query: string) {
  return entries
    .filter(({ show }) => foldText(show.name).includes(foldText(query)))
    .slice(0, 10)
    .map(({ show }, index) => ({ score: 1 - index / 20, show }));
}

function listUpdates(entries: CatalogueEntry[], since: number) {
  const updated = entries.filter(({ show }) => show.updated * 1000 >= since);
  return Object.fromEntries(updated.map(({ show }) => [show.id, show.updated]));
}

function listSchedule(
  entries: CatalogueEntry[],
  date: string,
  isStreaming: boolean,
) {
  return entries
    .filter(({ show }) => (isStreaming ? show.webChannel : show.network))
    .flatMap(({ show, episodes }) =>
      episodes
        .filter(({ airdate }) => airdate === date)
        .map((episode) => ({
          ...episode,
          ...(isStreaming ? { _embedded: { show } } : { show }),
        })),
    );
}

function findBody(
  { entries, responses, getNow }: CatalogueData,
  path: string,
  query: Record<string, string>,
): unknown {
  const allEntries = [...entries.values()];
  switch (path) {
    case "/search/shows":
      return (
        responses.get(`search-${query.q.replace(/ /g, "-")}`) ??
        searchShows(allEntries, query.q)
      );
    case "/updates/shows":
      return listUpdates(
        allEntries,
        getNow() - WINDOW_DAYS[query.since] * DAY_MS,
      );
    case "/schedule":
      return (
        responses.get(`schedule-${query.country}-${query.date}`) ??
        listSchedule(allEntries, query.date, false)
      );
    case "/schedule/web":
      return (
        responses.get(`schedule-web-${query.date}`) ??
        listSchedule(allEntries, query.date, true)
      );
  }
  const [, showId, episodesSuffix] =
    path.match(/^\/shows\/(\d+)(\/episodes)?$/) ?? [];
  const entry = entries.get(Number(showId));
  if (!episodesSuffix) return entry?.show;
  return entry?.episodes.filter(
    ({ number }) => number !== null || query.specials === "1",
  );
}

export function routeRequest(
  data: CatalogueData,
  path: string,
  query: Record<string, string>,
): RouteResult {
  if (path === "/lookup/shows") {
    const [[source, id]] = Object.entries(query);
    const entry = [...data.entries.values()].find(
      ({ show }) => String(show.externals?.[source]) === id,
    );
    return entry
      ? { status: 301, body: null, location: `/shows/${entry.show.id}` }
      : { status: 404, body: null };
  }
  const body = findBody(data, path, query);
  return body === undefined ? NOT_FOUND : { status: 200, body };
}
