import type { ShowPreferences, TimeOverride } from "@/model";
import type { Harness } from "@/test/support/harness";

import type { Random } from "./random";
import { type KnownState, listAirings } from "./reference-plan";
import { MINUTE_MS } from "./reference-time";

const QUIET_HOURS = [
  { quietStart: "23:00", quietEnd: "07:00" },
  { quietStart: "21:15", quietEnd: "02:30" },
  { quietStart: "01:30", quietEnd: "09:00" },
  { quietStart: "09:00", quietEnd: "17:00" },
  { quietStart: "00:00", quietEnd: "00:00" },
];

/** What a user does in the open app. Each action updates both the app and `state`. */
export function createUserActions(
  harness: Harness,
  state: KnownState,
  { drawBoolean, drawInteger, drawItem }: Random,
) {
  const drawShow = () => drawItem([...state.shows.values()]);

  async function markSeason() {
    const show = drawShow();
    const aired = listAirings(state, show)
      .filter(({ airsAt }) => airsAt <= harness.device.now)
      .map(({ episode }) => episode);
    const season = aired.at(-1)?.season ?? 1;
    await harness.services.watch.markWatched({
      kind: "season",
      showId: show.id,
      season,
    });
    for (const episode of aired)
      if (episode.season === season) state.markedIds.add(episode.id);
  }

  async function unmarkEpisode() {
    const episodeId =
      drawItem([...state.markedIds]) ?? drawShow().episodes[0].id;
    state.markedIds.delete(episodeId);
    await harness.services.watch.markUnwatched({ kind: "episode", episodeId });
  }

  async function changeSettings() {
    state.preferences = {
      ...state.preferences,
      notificationsOn: drawBoolean(0.95),
      ...drawItem([
        { leadMinutes: drawItem([0, 15, 30, 60] as const) },
        { hidesSpecials: drawBoolean(0.5) },
        drawItem(QUIET_HOURS),
      ]),
    };
    await harness.services.settings.changePreferences(state.preferences);
  }

  async function changeShow(changes: Partial<ShowPreferences>) {
    const show = Object.assign(drawShow(), changes);
    await harness.services.stars.changeShowPreferences(show.id, changes);
  }

  function changeAlertMode() {
    const modes = ["all", "all", "all", "premieres", "muted"] as const;
    return changeShow({ alertMode: drawItem(modes) });
  }

  function shiftShow() {
    const base = { days: drawInteger(0, 8), timeZone: state.timeZone };
    const timeOverride = drawItem<TimeOverride | null>([
      { ...base, kind: "shift", hours: drawInteger(-5, 12) },
      { ...base, kind: "fixed", time: drawItem(["02:30", "09:00", "20:00"]) },
      null,
    ]);
    return changeShow({ timeOverride });
  }

  async function setClockBack() {
    // The open app publishes a change each minute, so it sees both readings.
    await harness.services.changes.publishChange();
    harness.device.now -= drawInteger(1, 30) * MINUTE_MS;
    await harness.services.changes.publishChange();
  }

  return [
    markSeason,
    markSeason,
    markSeason,
    unmarkEpisode,
    changeSettings,
    changeSettings,
    changeAlertMode,
    shiftShow,
    setClockBack,
  ];
}
