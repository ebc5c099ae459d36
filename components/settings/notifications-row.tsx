import type { ReactElement } from "react";

import { ToggleRow } from "@/components/ui/lists/toggle-row";
import { useAlertActions, useAlertStatus } from "@/hooks/use-alerts";
import { useSetting, useSettingsActions } from "@/hooks/use-settings";
import { useTimeContext } from "@/hooks/use-time-context";
import type { AlertStatus, TimeContext } from "@/model";
import { formatInlineDate, getLocalDate } from "@/utils";

function describeStatus(
  { hasFailed, scheduledThrough }: AlertStatus,
  context: TimeContext,
): string {
  if (hasFailed)
    return "Some alerts couldn't be scheduled. Cuelight will keep trying.";
  if (scheduledThrough === null) return "No alerts scheduled";
  return `Scheduled through ${formatInlineDate(getLocalDate(scheduledThrough, context.timeZone), context)}`;
}

export function NotificationsRow(): ReactElement {
  const notificationsOn = useSetting("notificationsOn");
  const detail = describeStatus(useAlertStatus(), useTimeContext());
  const { changePreferences } = useSettingsActions();
  const { requestPermission } = useAlertActions();

  async function onChange(isOn: boolean): Promise<void> {
    await changePreferences({ notificationsOn: isOn });
    if (isOn) await requestPermission();
  }

  return (
    <ToggleRow
      label="Notifications"
      detail={detail}
      isOn={notificationsOn}
      onChange={onChange}
    />
  );
}
