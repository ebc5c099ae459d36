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
  // Ordering by `allDayDate` can differ from ordering by `airsAt`.
  return [...groups]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([date, items]) => ({
      title: formatRelativeDate(date, context),
      items,
    }));
}
