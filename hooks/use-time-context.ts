import { useStore } from "zustand";

import { useServices } from "@/hooks/root/use-services";
import type { TimeContext } from "@/model";

import { useSetting } from "./use-settings";

/** Changes each minute, and with the zone or the clock format. */
export function useTimeContext(): TimeContext {
  const { now, timeZone } = useStore(useServices().changes.clockStore);
  const uses12HourClock = useSetting("uses12HourClock");
  return { now, timeZone, uses12HourClock };
}
