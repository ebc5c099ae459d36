import { MAX_CONCURRENT_REQUESTS } from "@/constants/limits";
import { listShows } from "@/database/show.table";
import type {
  Backup,
  ImportEntryResult,
  ImportOptions,
  ImportPlan,
  PickedFile,
  TaskControl,
} from "@/model";
import { parseBackup, readImportFiles, splitIntoChunks } from "@/utils";

import type { AlertService } from "../alerts/alert.service";
import type { ChangeService } from "../change.service";
import type { ServiceContext } from "../context";
import type { SettingsService } from "../settings.service";
import type { StarService } from "../star.service";
import { createShowMatcher } from "./match-shows";
import { loadEntry, type MatchedEntry, mergeEntry } from "./merge-entry";

/** A backup needs no requests, so many of its shows share one transaction. */
const BACKUP_BATCH_SIZE = 50;

export type ImportService = {
  pickFiles(): Promise<PickedFile[]>;
  /** Reads and matches without writing. Rejects with an `ImportError`; null means cancelled. */
  prepareImport(
    files: PickedFile[],
    control: TaskControl,
  ): Promise<ImportPlan | null>;
  /** Resolves to one result for each of the plan's entries. */
  runImport(
    plan: ImportPlan,
    options: ImportOptions,
    control: TaskControl,
  ): Promise<ImportEntryResult[]>;
};

type Dependencies = {
  alerts: AlertService;
  changes: ChangeService;
  settings: SettingsService;
  stars: StarService;
};

function buildBackupPlan({ settings, shows }: Backup): ImportPlan {
  return {
    sourceName: "Cuelight backup",
    notes: [],
    preferences: settings,
    entries: shows.map((show, index) => ({
      index,
      label: show.name,
      watchedCount: show.episodes.filter(({ watchedAt }) => watchedAt !== null)
        .length,
      show,
      candidates: [],
      content: { kind: "backup", show },
    })),
  };
}

export function createImportService(
  context: ServiceContext,
  { alerts, changes, settings, stars }: Dependencies,
): ImportService {
  const { catalogue, clock, database, files } = context;
  const matchShows = createShowMatcher(catalogue);

  /** One transaction, so that no show is stored partially. */
  async function mergeBatch(
    batch: MatchedEntry[],
    appliesPreferences: boolean,
  ): Promise<ImportEntryResult[]> {
    // `now` becomes the fetch time, so it is read before a suspension can delay the responses.
    const options = { stars, appliesPreferences, now: clock.getNow() };
    const loadedEntries = await Promise.all(
      batch.map((entry) => loadEntry(context, entry).catch(() => null)),
    );
    try {
      return await changes.commitChange(async (sql) => {
        const results: ImportEntryResult[] = [];
        for (const [index, loaded] of loadedEntries.entries()) {
          results.push(
            loaded
              ? await mergeEntry(sql, loaded, options)
              : { entry: batch[index], outcome: "failed" },
          );
        }
        return results;
      });
    } catch {
      return batch.map((entry) => ({ entry, outcome: "failed" }));
    }
  }

  return {
    pickFiles: () => files.pickFiles(),

    async prepareImport(pickedFiles, control) {
      const content = await readImportFiles(pickedFiles);
      if (content.kind === "backup")
        return buildBackupPlan(parseBackup(content.document));
      const entries = await matchShows(
        content.shows,
        await database.runQuery(listShows),
        control,
      );
      return (
        entries && {
          sourceName: content.sourceName,
          notes: content.notes,
          entries,
          preferences: null,
        }
      );
    },

    async runImport(
      plan,
      { selectedIndexes, appliesPreferences },
      { signal, onProgress },
    ) {
      if (appliesPreferences && plan.preferences)
        await settings.changePreferences(plan.preferences);

      const selected = plan.entries.filter(
        (entry): entry is MatchedEntry =>
          entry.show !== null && selectedIndexes.has(entry.index),
      );
      const resultsByIndex = new Map<number, ImportEntryResult>();
      for (const batch of splitIntoChunks(
        selected,
        plan.preferences ? BACKUP_BATCH_SIZE : MAX_CONCURRENT_REQUESTS,
      )) {
        if (signal.aborted) break;
        for (const result of await mergeBatch(batch, appliesPreferences))
          resultsByIndex.set(result.entry.index, result);
        onProgress({
          completedCount: resultsByIndex.size,
          totalCount: selected.length,
        });
      }
      const hasMergedShow = [...resultsByIndex.values()].some(
        ({ outcome }) => outcome === "merged",
      );
      if (hasMergedShow) await Promise.allSettled([alerts.ensurePermission()]);

      return plan.entries.map((entry) => {
        if (!entry.show) return { entry, outcome: "notFound" };
        if (!selectedIndexes.has(entry.index))
          return { entry, outcome: "notSelected" };
        return (
          resultsByIndex.get(entry.index) ?? { entry, outcome: "cancelled" }
        );
      });
    },
  };
}
