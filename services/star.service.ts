import {
  countShows,
  countShowsByColor,
  deleteShow,
  findShow,
  insertShow,
} from "@/database/show.table";
import { countMarks } from "@/database/watch-mark.table";
import type {
  CatalogueShow,
  Show,
  ShowPreferences,
  SqlConnection,
  StarOutcome,
  UnstarImpact,
} from "@/model";
import { findLeastUsedColorIndex } from "@/utils";

import type { AlertService } from "./alerts/alert.service";
import type { ChangeService } from "./change.service";
import type { ServiceContext } from "./context";
import type { ShowUpdateService } from "./refresh/show-update.service";
import { saveShowPreferences } from "./save-show-preferences";
import type { SubscriptionService } from "./subscription.service";

export type StarService = {
  starShow(show: CatalogueShow): Promise<StarOutcome>;
  unstarShow(showId: number): Promise<void>;
  getUnstarImpact(showId: number): Promise<UnstarImpact>;
  changeShowPreferences(
    showId: number,
    changes: Partial<ShowPreferences>,
  ): Promise<void>;
  /**
   * The only way that a show enters the library. Call it inside a transaction.
   * Resolves to null when the free limit refuses it. `restoredPreferences` marks
   * a show from a backup, whose record is of unknown age.
   */
  addShowWithinLimit(
    sql: SqlConnection,
    show: CatalogueShow,
    restoredPreferences?: ShowPreferences,
  ): Promise<Show | null>;
};

type Dependencies = {
  alerts: AlertService;
  changes: ChangeService;
  showUpdates: ShowUpdateService;
  subscription: SubscriptionService;
};

export function createStarService(
  { clock, database }: ServiceContext,
  { alerts, changes, showUpdates, subscription }: Dependencies,
): StarService {
  async function addShowWithinLimit(
    sql: SqlConnection,
    show: CatalogueShow,
    restoredPreferences?: ShowPreferences,
  ): Promise<Show | null> {
    if ((await countShows(sql)) >= subscription.getShowLimit()) return null;
    const preferences = restoredPreferences ?? {
      colorIndex: findLeastUsedColorIndex(await countShowsByColor(sql)),
      starredAt: clock.getNow(),
      alertMode: "all",
      timeOverride: null,
    };
    await insertShow(
      sql,
      show,
      preferences,
      restoredPreferences ? null : clock.getNow(),
    );
    return findShow(sql, show.id);
  }

  return {
    addShowWithinLimit,
    async starShow(show) {
      const starred = await changes.commitChange(
        async (sql) =>
          (await findShow(sql, show.id)) ?? addShowWithinLimit(sql, show),
      );
      if (!starred) return "limitReached";
      const [update] = await Promise.allSettled([
        showUpdates.updateShow(show.id, "interactive"),
        alerts.ensurePermission(),
      ]);
      return update.status === "fulfilled"
        ? "starred"
        : "starredWithoutEpisodes";
    },
    unstarShow: (showId) =>
      changes.commitChange((sql) => deleteShow(sql, showId)),
    getUnstarImpact: (showId) =>
      database.runQuery(async (sql) => ({
        markCount: await countMarks(sql, showId),
        blocksStarringAgain:
          (await countShows(sql)) > subscription.getShowLimit(),
      })),
    changeShowPreferences: (showId, preferenceChanges) =>
      changes.commitChange(async (sql) => {
        const show = await findShow(sql, showId);
        if (show) await saveShowPreferences(sql, show, preferenceChanges);
      }),
  };
}
