import type { MediaStore } from "@/constants/links";
import type { EpisodeCode } from "@/model";

/** Spells out season and episode, since stores do not index codes such as S02E05. */
export function buildStoreSearchUrl(
  store: MediaStore,
  showName: string,
  { season, number }: EpisodeCode,
): string {
  const terms = `${showName} season ${season} ${number === null ? "special" : `episode ${number}`}`;
  return store.searchUrl + encodeURIComponent(terms);
}
