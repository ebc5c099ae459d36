import { useIsMutating, useMutation } from "@tanstack/react-query";

import { playLightHaptic, reportFailure, showToast } from "@/hooks/feedback";
import { type Services, useServices } from "@/hooks/root/use-services";
import { openPaywall } from "@/hooks/subscription/use-paywall";
import type { CatalogueShow, ShowPreferences, UnstarImpact } from "@/model";

type ShowActions = {
  /** True while the show is being starred or its episodes are being fetched. */
  isLoading: boolean;
  starShow(): void;
  reloadShow(): void;
  getUnstarImpact(): Promise<UnstarImpact>;
  unstarShow(): Promise<void>;
  changePreferences(changes: Partial<ShowPreferences>): Promise<void>;
};

function starOrOpenPaywall(
  stars: Services["stars"],
  show: CatalogueShow,
  runLoad: (load: () => Promise<void>) => void,
): void {
  async function starShow(): Promise<void> {
    const outcome = await stars.starShow(show);
    if (outcome === "limitReached") {
      openPaywall({
        purpose: `add ${show.name}`,
        resumeAction: () => starOrOpenPaywall(stars, show, runLoad),
      });
    }
    if (outcome === "starredWithoutEpisodes")
      showToast(`${show.name} is starred, but its episodes are not loaded yet`);
  }

  playLightHaptic();
  runLoad(() => reportFailure(starShow()));
}

export function useShowActions(show: CatalogueShow): ShowActions {
  const { showUpdates, stars } = useServices();
  // A keyed mutation, so that every screen of this show sees the same loading state.
  const mutationKey = ["loadShow", show.id];
  const isLoading = useIsMutating({ mutationKey }) > 0;
  const { mutate: runLoad } = useMutation({
    mutationKey,
    mutationFn: (load: () => Promise<void>) => load(),
  });

  return {
    isLoading,
    starShow: () => starOrOpenPaywall(stars, show, runLoad),
    reloadShow: () =>
      runLoad(() =>
        reportFailure(
          showUpdates.updateShow(show.id, "interactive"),
          "Couldn't load the episodes",
        ),
      ),
    getUnstarImpact: () => stars.getUnstarImpact(show.id),
    unstarShow: () => reportFailure(stars.unstarShow(show.id)),
    changePreferences: (changes) =>
      reportFailure(stars.changeShowPreferences(show.id, changes)),
  };
}
