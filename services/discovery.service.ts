import type { CatalogueEpisode, CatalogueShow } from "@/model";
import { getLocalDate } from "@/utils";

import type { ServiceContext } from "./context";

const ON_TODAY_SHOW_COUNT = 20;

/** Reads shows from the catalogue without storing them. */
export type DiscoveryService = {
  searchShows(query: string): Promise<CatalogueShow[]>;
  fetchShowPreview(
    showId: number,
  ): Promise<{ show: CatalogueShow; episodes: CatalogueEpisode[] }>;
  /** The most popular shows that air today in the device's region or on a streamer. */
  listShowsOnToday(): Promise<CatalogueShow[]>;
};

export function createDiscoveryService({
  catalogue,
  clock,
  regionCode,
}: ServiceContext): DiscoveryService {
  return {
    searchShows: (query) => catalogue.searchShows(query, "interactive"),
    async fetchShowPreview(showId) {
      const [show, episodes] = await Promise.all([
        catalogue.fetchShow(showId, "interactive"),
        catalogue.fetchEpisodes(showId, "interactive"),
      ]);
      return { show, episodes };
    },
    async listShowsOnToday() {
      const today = getLocalDate(clock.getNow(), clock.getTimeZone());
      const schedules = await Promise.all([
        catalogue.fetchBroadcastSchedule(today, regionCode),
        catalogue.fetchStreamingSchedule(today, regionCode),
      ]);
      const byPopularity = schedules
        .flat()
        .sort((left, right) => right.weight - left.weight);
      const distinctShows = new Map(
        byPopularity.map(({ show }) => [show.id, show]),
      );
      return [...distinctShows.values()].slice(0, ON_TODAY_SHOW_COUNT);
    },
  };
}
