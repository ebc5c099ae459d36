import { useQuery } from "@tanstack/react-query";
import { getAllScheduledNotificationsAsync } from "expo-notifications";
import type { ReactElement } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { SECOND_MS } from "@/constants/durations";
import { openSystemSettings } from "@/hooks/external-links";

import { PendingAlerts } from "./pending-alerts";

/** On a phone the system owns the permission and shows the shortcuts itself. */
export function SystemSections(_props: { onClose(): void }): ReactElement {
  const { data: requests = [] } = useQuery({
    queryKey: ["scheduledNotifications"],
    queryFn: getAllScheduledNotificationsAsync,
    refetchInterval: SECOND_MS,
  });
  const alerts = requests
    .map(({ identifier, content }) => ({
      notificationId: identifier,
      fireAt: Number(content.data?.fireAt),
      text: content.body,
    }))
    .sort((left, right) => left.fireAt - right.fireAt);

  return (
    <>
      <PillButton
        label="Change alert permission"
        onPress={openSystemSettings}
      />
      <PendingAlerts alerts={alerts} />
    </>
  );
}
