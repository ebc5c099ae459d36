import {
  buildEpisode,
  buildShow,
  type TvmazeEpisode,
} from "@/test/catalogue/builders";
import type { Harness } from "@/test/support/harness";

import type { Random } from "./random";
import { DAY_MS, HOUR_MS } from "./reference-time";
import type { Reporter } from "./report";

const HALF_HOUR_MS = HOUR_MS / 2;
/** Season drops, daily runs and weekly runs. */
const INTERVALS_IN_DAYS = [0, 1, 7, 7];
/** No season is announced from June to August, so that fewer than 50 alerts are due. */
const BREAK_MONTH_INDEXES = [5, 6, 7];

type Edit = (episodes: TvmazeEpisode[]) => TvmazeEpisode[];

/** Edits the catalogue at random, as TVmaze's contributors would. */
export function createCatalogueEditor(
  { device, server }: Harness,
  { drawBoolean, drawInteger, drawItem }: Random,
  { countEvent }: Reporter,
) {
  let lastEpisodeId = 0;

  const hasAired = ({ airstamp }: TvmazeEpisode) =>
    Date.parse(airstamp) <= device.now;

  function drawAirTime(minDays: number, maxDays: number) {
    const midnight = device.now - (device.now % DAY_MS);
    return midnight + drawInteger(48 * minDays, 48 * maxDays) * HALF_HOUR_MS;
  }

  function buildSeason(season: number, premiereAt: number) {
    const intervalMs = drawItem(INTERVALS_IN_DAYS) * DAY_MS;
    const timeFields = drawBoolean(0.2) ? { airtime: "" } : {};
    return Array.from({ length: drawInteger(2, 8) }, (_, index) =>
      buildEpisode(++lastEpisodeId, premiereAt + index * intervalMs, {
        season,
        number: drawBoolean(0.1) ? null : index + 1,
        ...timeFields,
      }),
    );
  }

  const addSeason: Edit = (episodes) => [
    ...episodes,
    ...buildSeason((episodes.at(-1)?.season ?? 0) + 1, drawAirTime(1, 20)),
  ];

  const moveEpisode: Edit = (episodes) => {
    const target = drawItem(episodes.filter((episode) => !hasAired(episode)));
    const { airstamp, airdate, airtime } = buildEpisode(
      0,
      drawBoolean(0.15) ? null : drawAirTime(0, 14),
    );
    return episodes.map((episode) =>
      episode === target ? { ...episode, airstamp, airdate, airtime } : episode,
    );
  };

  const recreateEpisode: Edit = (episodes) => {
    const target = drawItem(episodes.filter(({ originalId }) => !originalId));
    const id = ++lastEpisodeId;
    const changes = drawItem([{}, { name: `Title ${id}` }, { number: id }]);
    return episodes.map((episode) =>
      episode === target
        ? { ...episode, ...changes, id, originalId: episode.id }
        : episode,
    );
  };

  const removeEpisode: Edit = (episodes) => {
    // Keeps the first, because an empty list has a rule of its own.
    const target = drawItem(episodes.slice(1));
    return episodes.filter((episode) => episode !== target);
  };

  function drawEdit(episodes: TvmazeEpisode[]) {
    const isDated = episodes.some((item) => item.airstamp && !hasAired(item));
    const monthIndex = new Date(device.now).getUTCMonth();
    const canAnnounce = !isDated && !BREAK_MONTH_INDEXES.includes(monthIndex);
    if (canAnnounce && drawBoolean(0.5)) return addSeason;
    return drawItem([
      moveEpisode,
      recreateEpisode,
      recreateEpisode,
      removeEpisode,
    ]);
  }

  return {
    publishShow(showId: number) {
      server.publishEntry({
        show: buildShow(showId, `Show ${showId}`),
        episodes: buildSeason(1, drawAirTime(-15, 10)),
      });
    },
    editRandomShow() {
      const { show, episodes } = drawItem([...server.entries.values()]);
      const applyEdit = drawEdit(episodes);
      server.publishEntry({ show, episodes: applyEdit(episodes) });
      countEvent(applyEdit.name);
    },
  };
}
