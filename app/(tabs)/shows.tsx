import { router } from "expo-router";
import type { ReactElement } from "react";

import { SyncBanner } from "@/components/shared/sync-banner";
import { ShowList } from "@/components/shows/show-list";
import { RoundButton } from "@/components/ui/buttons/round-button";
import { ScreenCard } from "@/components/ui/screen-card";
import { openSearch } from "@/hooks/navigation";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function ShowsScreen(): ReactElement {
  const actions = (
    <>
      <RoundButton
        glyph="chart"
        label="Statistics"
        onPress={() => router.navigate("/statistics")}
      />
      <RoundButton
        glyph="add"
        label="Add a show"
        tone="tinted"
        onPress={openSearch}
      />
    </>
  );

  return (
    <ScreenCard isTab title="Shows" actions={actions}>
      <SyncBanner />
      <ShowList />
    </ScreenCard>
  );
}
