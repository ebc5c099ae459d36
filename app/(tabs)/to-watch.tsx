import { type ReactElement, useState } from "react";

import { SyncBanner } from "@/components/shared/sync-banner";
import { ToWatchList } from "@/components/to-watch/to-watch-list";
import { UpNextList } from "@/components/to-watch/up-next-list";
import { SegmentedControl } from "@/components/ui/fields/segmented-control";
import { ScreenCard } from "@/components/ui/screen-card";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

const VIEW_OPTIONS = [
  { value: "new", label: "New episodes" },
  { value: "upNext", label: "Up next" },
] as const;

export default function ToWatchScreen(): ReactElement {
  const [view, setView] = useState<"new" | "upNext">("new");
  return (
    <ScreenCard isTab title="To Watch">
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <SyncBanner />
      {view === "new" ? (
        <ToWatchList onOpenUpNext={() => setView("upNext")} />
      ) : (
        <UpNextList />
      )}
    </ScreenCard>
  );
}
