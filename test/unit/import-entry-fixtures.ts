import { showSchema } from "@/adapters/tvmaze/schemas";
import type { ImportEntry } from "@/model";
import { buildShow } from "@/test/catalogue/builders";

/** An entry with ten watched episodes. A null `showId` leaves it unmatched. */
export function createImportEntry(
  showId: number | null,
  index: number,
): ImportEntry {
  const label = `Entry ${index}`;
  return {
    index,
    label,
    watchedCount: 10,
    show: showId === null ? null : showSchema.parse(buildShow(showId, label)),
    candidates: [],
    content: { kind: "history", watchedEpisodes: [] },
  };
}
