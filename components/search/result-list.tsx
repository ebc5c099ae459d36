import type { ReactNode } from "react";

import { Poster } from "@/components/shared/poster";
import { StarButton } from "@/components/shared/star-button";
import { OutlinedGroup } from "@/components/ui/outlined-group";
import { TextRow } from "@/components/ui/text-row";
import { openShow } from "@/hooks/navigation";
import { useStarredIds } from "@/hooks/use-library";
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
