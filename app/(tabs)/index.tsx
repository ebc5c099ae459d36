import type { ReactElement } from "react";
import { Platform } from "react-native";

import { SyncBanner } from "@/components/shared/sync-banner";
import { RoundButton } from "@/components/ui/buttons/round-button";
import { ScreenCard } from "@/components/ui/screen-card";
import { RefreshButton } from "@/components/upcoming/refresh-button";
import { UpcomingList } from "@/components/upcoming/upcoming-list";
import { openSearch } from "@/hooks/navigation";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function UpcomingScreen(): ReactElement {
  const actions = (
    <>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === "web" && <RefreshButton />}
      <RoundButton
        glyph="search"
        label="Find a show"
        tone="tinted"
        onPress={openSearch}
      />
    </>
  );

  return (
    <ScreenCard isTab title="Upcoming" actions={actions}>
      <SyncBanner />
      <UpcomingList />
    </ScreenCard>
  );
}
