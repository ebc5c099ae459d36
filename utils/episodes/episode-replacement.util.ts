import type {
  BackupEpisode,
  CatalogueEpisode,
  TimeOverride,
  Timestamp,
} from "@/model";

import { computeAirTime, hasAired } from "../time/air-time.util";

type EpisodeIdentity = Omit<CatalogueEpisode, "summaryHtml">;

/** An aired, unmarked episode. `isNew` means that its id was not known before. */
type ReplacementCandidate = EpisodeIdentity & { isNew: boolean };

type MatchRule = (
  removed: EpisodeIdentity,
  candidates: ReplacementCandidate[],
) => ReplacementCandidate | undefined;

function hasSameDate(left: EpisodeIdentity, right: EpisodeIdentity): boolean {
  return left.airdate !== null && left.airdate === right.airdate;
}

function hasSameCode(left: EpisodeIdentity, right: EpisodeIdentity): boolean {
  return (
    left.number !== null &&
    left.number === right.number &&
    left.season === right.season
  );
}

function getOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

const matchByDateAndTitle: MatchRule = (removed, candidates) => {
  const matches = candidates.filter(
    (episode) =>
      hasSameDate(episode, removed) && episode.title === removed.title,
  );
  // The episodes of a season drop can all have one title, such as "TBA".
  return (
    matches.find((episode) => hasSameCode(episode, removed)) ??
    matches.find(({ isNew }) => isNew) ??
    matches[0]
  );
};

const matchNewByDate: MatchRule = (removed, candidates) =>
  getOnlyItem(
    candidates.filter(
      (episode) => episode.isNew && hasSameDate(episode, removed),
    ),
  );

const matchNewByCode: MatchRule = (removed, candidates) =>
  getOnlyItem(
    candidates.filter(
      (episode) => episode.isNew && hasSameCode(episode, removed),
    ),
  );

type TransferredMark = {
  previousId: number;
  episodeId: number;
  watchedAt: Timestamp;
};

/**
 * Catalogue editors delete episodes and re-create them under new ids. For each
 * marked episode missing from `currentEpisodes`, finds its replacement, one to one.
 */
export function transferMarks(
  previousEpisodes: BackupEpisode[],
  currentEpisodes: EpisodeIdentity[],
  timeOverride: TimeOverride | null,
  now: Timestamp,
): TransferredMark[] {
  const currentIds = new Set(currentEpisodes.map(({ id }) => id));
  const previousById = new Map(
    previousEpisodes.map((episode) => [episode.id, episode]),
  );
  const unmatched = new Set(
    previousEpisodes.filter(({ id }) => !currentIds.has(id)),
  );
  const candidates = currentEpisodes
    .filter(({ id }) => (previousById.get(id)?.watchedAt ?? null) === null)
    // The mark may date from before or after the override was set.
    .filter((episode) =>
      [null, timeOverride].some((override) =>
        hasAired(computeAirTime(episode, override), now),
      ),
    )
    .map((episode) => ({ ...episode, isNew: !previousById.has(episode.id) }));

  const marks: TransferredMark[] = [];
  for (const matchRule of [
    matchByDateAndTitle,
    matchNewByDate,
    matchNewByCode,
  ]) {
    for (const removed of unmatched) {
      if (removed.watchedAt === null) continue;
      const replacement = matchRule(removed, candidates);
      if (!replacement) continue;
      marks.push({
        previousId: removed.id,
        episodeId: replacement.id,
        watchedAt: removed.watchedAt,
      });
      unmatched.delete(removed);
      candidates.splice(candidates.indexOf(replacement), 1);
    }
  }
  return marks;
}
