import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ButtonRow } from "@/components/ui/buttons/button-row";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { Label } from "@/components/ui/label";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Section } from "@/components/ui/section";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/durations";
import { showToast } from "@/hooks/feedback";
import { useServices } from "@/hooks/root/use-services";
import { useTimeContext } from "@/hooks/use-time-context";

import { advanceClock, resetClock } from "../dev-clock";
import { BILLING_MODES, type LocalBilling } from "../local-billing";
import { SystemSections } from "./system-sections";

export type DevTools = {
  billing: LocalBilling;
  markShowsFetched(): Promise<void>;
};

type DevPanelProps = DevTools & { onClose(): void };

const CLOCK_ACTIONS = [
  { label: "+15 min", moveClock: () => advanceClock(15 * MINUTE_MS) },
  { label: "+1 hour", moveClock: () => advanceClock(HOUR_MS) },
  { label: "+1 day", moveClock: () => advanceClock(DAY_MS) },
  { label: "Reset clock", moveClock: resetClock },
];

export function DevPanel({
  billing,
  markShowsFetched,
  onClose,
}: DevPanelProps): ReactElement {
  const { lifecycle } = useServices();
  const { now, timeZone } = useTimeContext();
  const billingMode = useStore(billing.modeStore, ({ mode }) => mode);

  async function onRunBackgroundRefresh(): Promise<void> {
    await lifecycle.runBackgroundRefresh();
    showToast("Background refresh finished");
  }

  function onMoveClock(moveClock: () => void): void {
    moveClock();
    void lifecycle.handleForeground();
  }

  return (
    <Sheet title="Developer tools" onClose={onClose}>
      <Section title="Clock">
        <Label>{`${new Date(now).toISOString()} · ${timeZone}`}</Label>
        <ButtonRow>
          {CLOCK_ACTIONS.map(({ label, moveClock }) => (
            <PillButton
              key={label}
              label={label}
              onPress={() => onMoveClock(moveClock)}
            />
          ))}
        </ButtonRow>
      </Section>
      <Section title="Data">
        <ButtonRow>
          <PillButton
            label="Run background refresh"
            onPress={onRunBackgroundRefresh}
          />
          <PillButton
            label="Mark shows as fetched"
            onPress={() =>
              markShowsFetched().then(() =>
                showToast("Shows marked as fetched"),
              )
            }
          />
        </ButtonRow>
      </Section>
      <Section title="Billing">
        <ButtonRow>
          {BILLING_MODES.map((mode) => (
            <PillButton
              key={mode}
              label={mode}
              tone={mode === billingMode ? "filled" : "neutral"}
              onPress={() => billing.modeStore.setState({ mode })}
            />
          ))}
          <PillButton
            label="Let the subscription lapse"
            onPress={billing.lapseSubscription}
          />
          <PillButton
            label="Approve the purchase"
            onPress={billing.approvePendingPurchase}
          />
        </ButtonRow>
      </Section>
      <SystemSections onClose={onClose} />
    </Sheet>
  );
}
