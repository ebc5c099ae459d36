import type { ReactElement } from "react";

import {
  GroupedList,
  type ListGroup,
} from "@/components/ui/lists/grouped-list";
import { TextRow } from "@/components/ui/lists/text-row";
import { useSeasons } from "@/hooks/library/use-seasons";
import type { EpisodeItem, SeasonView, ShowView } from "@/model";
import { formatCount } from "@/utils";

import { EpisodeRow } from "./episode-row";
import { MarkSeasonRow, SeasonHeader } from "./season-rows";
import { ShowOverview } from "./show-overview";

type Item = { id: number } & (
  | { kind: "header" | "markSeason" | "showAll"; season: SeasonView }
  | { kind: "episode"; episode: EpisodeItem }
  | { kind: "earlierSeasons" }
);

function buildListGroup(
  season: SeasonView,
  isStarred: boolean,
): ListGroup<Item> {
  const { season: id, episodes } = season;
  const items: Item[] = [{ kind: "header", id, season }];
  if (!episodes?.length) return { items };

  if (isStarred && season.airedCount > 0)
    items.push({ kind: "markSeason", id, season });
  for (const episode of episodes)
    items.push({ kind: "episode", id: episode.id, episode });
  if (episodes.length < season.episodeCount)
    items.push({ kind: "showAll", id, season });
  return { items };
}

export function ShowDetail({ view }: { view: ShowView }): ReactElement {
  const {
    seasons,
    hiddenSeasonCount,
    showEarlierSeasons,
    toggleSeason,
    showWholeSeason,
  } = useSeasons(view);
  const { show } = view;
  const isStarred = view.starredShow !== null;

  const groups = seasons.map((season) => buildListGroup(season, isStarred));
  if (hiddenSeasonCount > 0) {
    groups.unshift({ items: [{ kind: "earlierSeasons", id: 0 }] });
  }

  function renderItem(item: Item): ReactElement {
    switch (item.kind) {
      case "earlierSeasons":
        return (
          <TextRow
            title={`Show ${formatCount(hiddenSeasonCount, "earlier season")}`}
            titleColor="tint"
            glyph="expand"
            onPress={showEarlierSeasons}
          />
        );
      case "header":
        return (
          <SeasonHeader
            season={item.season}
            isStarred={isStarred}
            onToggle={() => toggleSeason(item.id)}
          />
        );
      case "markSeason":
        return <MarkSeasonRow showId={show.id} season={item.season} />;
      case "episode":
        return (
          <EpisodeRow
            episode={item.episode}
            showName={show.name}
            isStarred={isStarred}
          />
        );
      case "showAll":
        return (
          <TextRow
            title={`Show all ${formatCount(item.season.episodeCount, "episode")}`}
            titleColor="tint"
            glyph="expand"
            onPress={() => showWholeSeason(item.id)}
          />
        );
    }
  }

  return (
    <GroupedList
      header={<ShowOverview view={view} />}
      groups={groups}
      renderItem={renderItem}
    />
  );
}
