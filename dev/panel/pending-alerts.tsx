import type { ReactElement } from "react";

import { Label } from "@/components/ui/label";
import { Section } from "@/components/ui/section";

type PendingAlertsProps = {
  alerts: { notificationId: string; fireAt: number; text: string | null }[];
};

export function PendingAlerts({ alerts }: PendingAlertsProps): ReactElement {
  return (
    <Section title={`Pending alerts (${alerts.length})`}>
      {alerts.map(({ notificationId, fireAt, text }) => (
        <Label key={notificationId} testID="pending-alert" variant="detail">
          {`${new Date(fireAt).toISOString()} ${text}`}
        </Label>
      ))}
    </Section>
  );
}
