import PQueue from "p-queue";
import { createStore, type StoreApi } from "zustand/vanilla";

import { MAX_CONCURRENT_REQUESTS } from "@/constants/limits";
import { listFetchStates, recordShowsUnchanged } from "@/database/show.table";
import {
  isCatalogueError,
  type RefreshStatus,
  type ShowFetchState,
  type Timestamp,
} from "@/model";
import {
  chooseUpdateWindow,
  isEpisodeListExpired,
  isRefreshDue,
  isUpdatedSinceFetch,
} from "@/utils";

import type { ChangeService } from "../change.service";
import type { ServiceContext } from "../context";
import type { ShowUpdateService } from "./show-update.service";

/** Up to this many shows, fetching them all costs little more than `fetchUpdates`. */
const SMALL_LIBRARY_SIZE = 10;
/** This many consecutive network errors, timeouts or 429s end the refresh. */
const MAX_CONSECUTIVE_OUTAGES = 10;

/** "all" fetches every show; "changed" may skip those that `fetchUpdates` omits. */
type RefreshMode = "all" | "changed";

type RefreshRun = {
  mode: RefreshMode;
  startedAt: Timestamp;
  isCancelled: boolean;
  hasSkippedShows: boolean;
};

export type RefreshService = {
  statusStore: StoreApi<RefreshStatus>;
  /** Joins a refresh that is running. Never rejects: `statusStore` holds the result. */
  refreshLibrary(mode?: RefreshMode): Promise<void>;
  cancelRefresh(): void;
};

export function createRefreshService(
  context: ServiceContext,
  changes: ChangeService,
  showUpdates: ShowUpdateService,
): RefreshService {
  const { catalogue, clock, database, settings } = context;
  const statusStore = createStore<RefreshStatus>(() => ({
    progress: null,
    hasFailed: false,
  }));
  let active: { run: RefreshRun; completion: Promise<void> } | null = null;

  async function findUnchangedIds(shows: ShowFetchState[]): Promise<number[]> {
    const now = clock.getNow();
    const recentShows = shows.filter(
      (show) => !isEpisodeListExpired(show, now),
    );
    if (shows.length <= SMALL_LIBRARY_SIZE || recentShows.length === 0)
      return [];

    const updates = await catalogue
      .fetchUpdates(chooseUpdateWindow(recentShows, now))
      .catch(() => null);
    if (!updates) return [];
    const unchangedIds = recentShows
      .filter((show) => !isUpdatedSinceFetch(show, updates))
      .map(({ id }) => id);
    await database.runTransaction((sql) =>
      recordShowsUnchanged(sql, unchangedIds, now),
    );
    return unchangedIds;
  }

  /** Resolves to whether every show was updated. */
  async function updateShows(
    run: RefreshRun,
    shows: ShowFetchState[],
  ): Promise<boolean> {
    let completedCount = 0;
    let successCount = 0;
    let outageCount = 0;

    async function tryUpdateShow(showId: number): Promise<void> {
      if (run.isCancelled || outageCount >= MAX_CONSECUTIVE_OUTAGES) return;
      try {
        await showUpdates.updateShow(showId, "background");
        successCount += 1;
        outageCount = 0;
      } catch (error) {
        if (isCatalogueError(error, "unreachable", "timeout", "rateLimited"))
          outageCount += 1;
      }
      completedCount += 1;
      statusStore.setState({
        progress: { completedCount, totalCount: shows.length },
      });
    }

    const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
    await queue.addAll(
      shows.map(
        ({ id }) =>
          () =>
            tryUpdateShow(id),
      ),
    );
    return successCount === shows.length;
  }

  async function updateLibrary(run: RefreshRun): Promise<boolean> {
    if (!(await context.checkIsOnline())) return false;
    const shows = await database.runQuery(listFetchStates);
    const unchangedIds = new Set(
      run.mode === "all" ? [] : await findUnchangedIds(shows),
    );
    run.hasSkippedShows = unchangedIds.size > 0;
    const isComplete = await updateShows(
      run,
      shows.filter(({ id }) => !unchangedIds.has(id)),
    );
    if (isComplete && !run.isCancelled)
      await settings.saveChanges({ lastRefreshAt: run.startedAt });
    return isComplete;
  }

  async function runRefresh(run: RefreshRun): Promise<void> {
    statusStore.setState({
      progress: { completedCount: 0, totalCount: 0 },
      hasFailed: false,
    });
    const isComplete = await updateLibrary(run).catch(() => false);
    await changes.publishChange();
    active = null;
    statusStore.setState({
      progress: null,
      hasFailed: !isComplete && !run.isCancelled,
    });
  }

  async function refreshLibrary(mode: RefreshMode = "changed"): Promise<void> {
    const requestedAt = clock.getNow();
    if (!active) {
      const newRun = {
        mode,
        startedAt: requestedAt,
        isCancelled: false,
        hasSkippedShows: false,
      };
      active = { run: newRun, completion: runRefresh(newRun) };
    }
    const { run, completion } = active;
    if (run.isCancelled) return completion.then(() => refreshLibrary(mode));
    await completion;
    // A joined run may have fetched only the changed shows, or been suspended for hours.
    const shouldRepeat =
      (mode === "all" && run.hasSkippedShows) ||
      isRefreshDue(run.startedAt, requestedAt);
    if (shouldRepeat && !run.isCancelled) await refreshLibrary(mode);
  }

  return {
    statusStore,
    refreshLibrary,
    cancelRefresh() {
      if (active) active.run.isCancelled = true;
      statusStore.setState({ hasFailed: false });
    },
  };
}
