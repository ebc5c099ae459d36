import type { ShowItem, ShowStatus, TimeContext, TimeOverride } from "@/model";

import { formatCount, joinDetails } from "../common/text.util";
import { describeAirTime } from "../episodes/episode-label.util";
import { formatRelativeDate, formatWallTime } from "../time/time-format.util";

export function formatStatus(
  status: ShowStatus,
  hasUpcomingDate: boolean,
): string {
  if (status === "Running" || status === "Ended") return status;
  return hasUpcomingDate ? "Running" : "No date";
}

function describeNextAiring(show: ShowItem, context: TimeContext): string {
  if (show.isUnlisted) return "No longer on TVmaze";
  if (!show.isLoaded) return "Not loaded yet";
  if (!show.nextAirTime) return "No upcoming date";
  const { hasTimeOverride } = show;
  return describeAirTime(
    { ...show.nextAirTime, hasTimeOverride },
    context,
    formatRelativeDate,
  );
}

export function describeShowSchedule(
  show: ShowItem,
  context: TimeContext,
): string {
  return joinDetails(
    formatStatus(show.status, show.nextAirTime !== null),
    describeNextAiring(show, context),
    show.isMuted && "Muted",
  );
}

/** "2 days later" or "1 hour earlier"; null for zero. */
export function describeOffset(
  amount: number,
  unit: "day" | "hour",
): string | null {
  if (amount === 0) return null;
  return `${formatCount(Math.abs(amount), unit)} ${amount > 0 ? "later" : "earlier"}`;
}

export function describeTimeOverride(
  override: TimeOverride | null,
  context: TimeContext,
): string {
  if (!override) return "As announced";
  const days = describeOffset(override.days, "day");
  if (override.kind === "shift")
    return joinDetails(days, describeOffset(override.hours, "hour"));
  return joinDetails(
    `At ${formatWallTime(override.time, context.uses12HourClock)}`,
    override.timeZone !== context.timeZone &&
      override.timeZone.replace(/_/g, " "),
    days,
  );
}
