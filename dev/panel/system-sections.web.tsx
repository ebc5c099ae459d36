import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ButtonRow } from "@/components/ui/buttons/button-row";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Section } from "@/components/ui/section";
import { useServices } from "@/hooks/root/use-services";
import type { AlertPermission, Shortcut } from "@/model";
import { formatShortcutTitle } from "@/utils";

import { alertScheduler, entryRoutes, shortcutStore } from "../system.web";
import { PendingAlerts } from "./pending-alerts";

export function SystemSections({ onClose }: { onClose(): void }): ReactElement {
  const { lifecycle } = useServices();
  const { pendingAlerts, permission } = useStore(alertScheduler.store);
  const { shortcuts } = useStore(shortcutStore);

  function onSetPermission(newPermission: AlertPermission): void {
    alertScheduler.store.setState({ permission: newPermission });
    // On a phone, the user would now return from the system settings.
    void lifecycle.handleForeground();
  }

  function onOpenShortcut({ route }: Shortcut): void {
    onClose();
    entryRoutes.emit(route);
  }

  return (
    <>
      <Section title={`Alert permission: ${permission}`}>
        <ButtonRow>
          <PillButton
            label="Grant permission"
            onPress={() => onSetPermission("granted")}
          />
          <PillButton
            label="Deny permission"
            onPress={() => onSetPermission("denied")}
          />
        </ButtonRow>
      </Section>
      <Section title="Icon shortcuts">
        <OutlinedGroup>
          {shortcuts.map((shortcut) => (
            <TextRow
              key={shortcut.route}
              title={formatShortcutTitle(shortcut)}
              onPress={() => onOpenShortcut(shortcut)}
            />
          ))}
        </OutlinedGroup>
      </Section>
      <PendingAlerts alerts={pendingAlerts} />
    </>
  );
}
