import type { ReactNode } from "react";

import { Label } from "@/components/ui/label";
import { HOUR_MS } from "@/constants/durations";
import { useTimeContext } from "@/hooks/use-time-context";
import type { AirTime } from "@/model";
import { formatCountdown, hasAired } from "@/utils";

export function Countdown({ airTime }: { airTime: AirTime }): ReactNode {
  const timeContext = useTimeContext();
  if (hasAired(airTime, timeContext.now)) return null;

  const isImminent =
    !airTime.allDayDate && airTime.airsAt - timeContext.now < HOUR_MS;
  return (
    <Label
      variant={isImminent ? "emphasis" : "detail"}
      color={isImminent ? "tint" : "secondaryText"}
    >
      {formatCountdown(airTime, timeContext)}
    </Label>
  );
}
