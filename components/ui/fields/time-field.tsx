import { type ReactElement, useState } from "react";
import { useColorScheme } from "react-native";
import DatePicker from "react-native-date-picker";

import { ChipButton } from "@/components/ui/buttons/chip-button";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { Sheet } from "@/components/ui/overlays/sheet";
import { useSetting } from "@/hooks/use-settings";
import type { WallTime } from "@/model";
import { formatWallTime, getLocalTime, parseWallClock } from "@/utils";

export type TimeFieldProps = {
  label: string;
  time: WallTime;
  onChange(time: WallTime): void;
};

export function TimeField({
  label,
  time,
  onChange,
}: TimeFieldProps): ReactElement {
  const uses12HourClock = useSetting("uses12HourClock");
  const isDark = useColorScheme() === "dark";
  // Null while closed: two mounted pickers remove each other's listeners on Android.
  const [draftTime, setDraftTime] = useState<WallTime | null>(null);

  function onSave(newTime: WallTime): void {
    setDraftTime(null);
    onChange(newTime);
  }

  return (
    <>
      <ChipButton
        name={label}
        value={formatWallTime(time, uses12HourClock)}
        onPress={() => setDraftTime(time)}
      />
      {draftTime !== null && (
        <Sheet title={label} hasInnerGesture onClose={() => setDraftTime(null)}>
          {/* The picker works in UTC, because Hermes caches the local zone. */}
          <DatePicker
            mode="time"
            date={parseWallClock("2000-01-01", draftTime).toDate()}
            timeZoneOffsetInMinutes={0}
            onDateChange={(date) =>
              setDraftTime(getLocalTime(date.getTime(), "UTC"))
            }
            locale={uses12HourClock ? "en-US" : "en-GB"}
            is24hourSource="locale"
            theme={isDark ? "dark" : "light"}
            style={{ alignSelf: "center" }}
          />
          <PillButton
            label="Set time"
            tone="filled"
            onPress={() => onSave(draftTime)}
          />
        </Sheet>
      )}
    </>
  );
}
