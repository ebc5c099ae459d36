import type { ReactElement } from "react";

import { AboutSection } from "@/components/settings/about-section";
import { AlertsSection } from "@/components/settings/alerts-section";
import { DataSection } from "@/components/settings/data-section";
import { DeleteDataButton } from "@/components/settings/delete-data-button";
import { DisplaySection } from "@/components/settings/display-section";
import { SubscriptionSection } from "@/components/settings/subscription-section";
import { ScreenCard } from "@/components/ui/screen-card";
import { ScrollContent } from "@/components/ui/scroll-content";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function SettingsScreen(): ReactElement {
  return (
    <ScreenCard isTab title="Settings">
      <ScrollContent>
        <AlertsSection />
        <SubscriptionSection />
        <DataSection />
        <DisplaySection />
        <AboutSection />
        <DeleteDataButton />
      </ScrollContent>
    </ScreenCard>
  );
}
