import type {
  ImportOptions,
  ImportPlan,
  PickedFile,
  TaskControl,
} from "@/model";
import {
  createPickedFile,
  createTvTimeZip,
  type TvTimeShow,
} from "@/test/fixtures/imports";
import { listMarks, listShows, ROW_LIMIT } from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

export function createControl(
  onProgress: TaskControl["onProgress"] = () => undefined,
): TaskControl {
  return { signal: new AbortController().signal, onProgress };
}

/** A TV Time export of shows built by `buildEntries`, each with the `watched` episodes. */
export function createHistoryFile(
  showIds: number[],
  watched: TvTimeShow["watched"] = [[1, 1]],
) {
  const shows = showIds.map((showId) => ({
    title: `Show ${showId}`,
    tvdbId: 900_000 + showId,
    watched,
  }));
  return createPickedFile("gdpr-data.zip", createTvTimeZip(shows));
}

export async function preparePlan({ services }: Harness, file: PickedFile) {
  return (await services.imports.prepareImport([file], createControl()))!;
}

/** By default selects every entry and applies a backup's preferences. */
export function runPlan(
  { services }: Harness,
  plan: ImportPlan,
  options: Partial<ImportOptions> = {},
  control = createControl(),
) {
  const selectedIndexes = new Set(plan.entries.map(({ index }) => index));
  return services.imports.runImport(
    plan,
    { selectedIndexes, appliesPreferences: true, ...options },
    control,
  );
}

export async function importFile(
  harness: Harness,
  file: PickedFile,
  options?: Partial<ImportOptions>,
) {
  return runPlan(harness, await preparePlan(harness, file), options);
}

export async function exportBackup({ device, services }: Harness) {
  await services.exports.exportBackup();
  const { name, text } = device.sharedFiles.pop()!;
  return { ...createPickedFile(name, text), text };
}

/** Reads what a backup must preserve, through the screens' queries instead of the exporter. */
export async function readLibrary(harness: Harness) {
  const { library, settings } = harness.services;
  const shows = [];
  for (const { showId } of await listShows(harness)) {
    const { show, outline } = (await library.findShowDetail(showId))!;
    const { lastFetchedAt, lastCheckedAt, recordFetchedAt, ...record } = show;
    const episodes = await Promise.all(
      outline.seasons.map(({ season }) =>
        library.listSeasonEpisodes(showId, season, ROW_LIMIT),
      ),
    );
    shows.push({ ...record, episodes: episodes.flat() });
  }
  const { lastRefreshAt, ...preferences } = settings.store.getState();
  return { shows, marks: listMarks(harness), preferences };
}
