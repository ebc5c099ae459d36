import type { AirTime, EpisodeAlertState, TimeContext } from "@/model";

import {
  formatClockTime,
  formatDate,
  formatInlineDate,
} from "../time/time-format.util";
import { getLocalDate } from "../time/time-zone.util";

type AlertStateLabel = { title: string; detail?: string };

const LABELS_WITHOUT_TIME = {
  sent: { title: "Alert sent" },
  notificationsOff: {
    title: "No alert",
    detail: "Notifications are off in Settings",
  },
  notPermitted: {
    title: "No alert",
    detail: "Notifications are off in system settings",
  },
  excludedByShow: {
    title: "No alert",
    detail: "This show's alert setting leaves it out",
  },
  failed: {
    title: "No alert yet",
    detail: "It couldn't be scheduled. Cuelight will keep trying.",
  },
  tooLate: { title: "No alert", detail: "Its alert time has already passed" },
};

export function describeAlertState(
  state: EpisodeAlertState,
  { airsAt, allDayDate }: AirTime,
  context: TimeContext,
): AlertStateLabel {
  if (!("fireAt" in state)) return LABELS_WITHOUT_TIME[state.kind];

  const fireDate = getLocalDate(state.fireAt, context.timeZone);
  const windowNote =
    state.kind === "beyondWindow"
      ? "It will be scheduled nearer the day"
      : undefined;
  if (allDayDate) {
    // The clock time would expose the placeholder, which reads as an air time.
    const day = formatInlineDate(fireDate, context);
    return {
      title: day === "today" ? "Alert today" : `Alert on ${day}`,
      detail: windowNote,
    };
  }

  const dateSuffix =
    fireDate === getLocalDate(airsAt, context.timeZone)
      ? ""
      : ` on ${formatDate(fireDate, context)}`;
  return {
    title: `Alert at ${formatClockTime(state.fireAt, context)}${dateSuffix}`,
    detail:
      windowNote ??
      (state.fireAt > airsAt ? "Held until quiet hours end" : undefined),
  };
}
