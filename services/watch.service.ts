import { findEpisodeDetail } from "@/database/queries/detail.query";
import {
  deleteMarks,
  insertMarks,
  markSelection,
  unmarkSelection,
} from "@/database/watch-mark.table";
import type {
  EpisodeSelection,
  LibraryScope,
  SqlConnection,
  WatchMark,
} from "@/model";
import { hasAired } from "@/utils";

import type { ChangeService } from "./change.service";
import type { ServiceContext } from "./context";

export type WatchService = {
  /** Resolves to the marks added. Rejects for a single episode that has not aired. */
  markWatched(selection: EpisodeSelection): Promise<WatchMark[]>;
  /** Resolves to the marks removed. */
  markUnwatched(selection: EpisodeSelection): Promise<WatchMark[]>;
  /** Undoes `markWatched`. */
  removeMarks(marks: WatchMark[]): Promise<void>;
  /** Undoes `markUnwatched`, with the original dates. */
  restoreMarks(marks: WatchMark[]): Promise<unknown>;
};

async function assertEpisodeAired(
  sql: SqlConnection,
  episodeId: number,
  { now }: LibraryScope,
): Promise<void> {
  const episode = await findEpisodeDetail(sql, episodeId);
  if (!episode || !hasAired(episode, now)) {
    throw new Error(
      `episodeId ${episodeId} is not a stored episode that has aired`,
    );
  }
}

export function createWatchService(
  { getScope }: ServiceContext,
  { commitChange }: ChangeService,
): WatchService {
  return {
    markWatched: (selection) =>
      commitChange(async (sql) => {
        const scope = getScope();
        if (selection.kind === "episode")
          await assertEpisodeAired(sql, selection.episodeId, scope);
        return markSelection(sql, selection, scope);
      }),
    markUnwatched: (selection) =>
      commitChange((sql) => unmarkSelection(sql, selection, getScope())),
    removeMarks: (marks) => commitChange((sql) => deleteMarks(sql, marks)),
    restoreMarks: (marks) => commitChange((sql) => insertMarks(sql, marks)),
  };
}
