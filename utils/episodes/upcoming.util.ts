import type { DatedEpisode, TimeContext } from "@/model";

import { groupItems } from "../common/collection.util";
import { formatRelativeDate, getListedDate } from "../time/time-format.util";

export function groupByListedDay(
  episodes: DatedEpisode[],
  context: TimeContext,
): { title: string; items: DatedEpisode[] }[] {
  const groups = groupItems(episodes, (episode) =>
    getListedDate(episode, context),
  );
  // An all-day episode's date can be out of step with the order of air times.
  return [...groups]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([date, items]) => ({
      title: formatRelativeDate(date, context),
      items,
    }));
}
