import type { ReactNode } from "react";

import { Poster } from "@/components/shared/poster";
import { StarButton } from "@/components/shared/star-button";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { useStarredIds } from "@/hooks/library/use-library";
import { openShow } from "@/hooks/navigation";
import type { CatalogueShow } from "@/model";
import { joinDetails } from "@/utils";

export function ResultList({ shows }: { shows: CatalogueShow[] }): ReactNode {
  const starredIds = useStarredIds(shows.map(({ id }) => id));
  if (!starredIds) return null;

  return (
    <OutlinedGroup>
      {shows.map((show) => (
        <TextRow
          key={show.id}
          testID="search-result"
          isStrong
          title={show.name}
          detail={joinDetails(show.premiereYear, show.network)}
          leading={<Poster url={show.posterUrl} width={52} />}
          control={
            <StarButton show={show} isStarred={starredIds.includes(show.id)} />
          }
          onPress={() => openShow(show.id)}
        />
      ))}
    </OutlinedGroup>
  );
}
