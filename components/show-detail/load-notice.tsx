import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { Spinner } from "@/components/ui/spinner";
import { useShowActions } from "@/hooks/library/use-show-actions";
import type { ShowView } from "@/model";

/** Explains an episode list that is missing or no longer updated. */
export function LoadNotice({
  view: { show, starredShow, outline },
}: {
  view: ShowView;
}): ReactNode {
  const { isLoading, reloadShow } = useShowActions(show);

  if (starredShow?.unlistedAt)
    return (
      <Banner text="TVmaze no longer lists this show. Its episodes and your ticks are kept." />
    );
  if (outline.seasons.length > 0) return null;
  if (starredShow?.lastFetchedAt !== null)
    return (
      <Banner glyph="calendar" text="No episodes have been announced yet." />
    );
  if (isLoading) return <Spinner label="Loading episodes" />;
  return (
    <Banner text="This show's episodes are not loaded yet.">
      <PillButton label="Load episodes" tone="filled" onPress={reloadShow} />
    </Banner>
  );
}
