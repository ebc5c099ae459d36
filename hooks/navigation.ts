import { router, useNavigation } from "expo-router";

/** A screen opened by a link can have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openSearch(): void {
  router.navigate("/search");
}

export function openShow(showId: number): void {
  router.navigate(`/show/${showId}`);
}

/** Opens a show, or goes back if the previous screen is that show, so that the stack does not grow. */
export function useReturnToShow(showId: number): () => void {
  const navigation = useNavigation();
  return () => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const { id }: { id?: string } = previousRoute?.params ?? {};
    if (previousRoute?.name === "show/[id]" && parseRouteId(id) === showId)
      router.back();
    else openShow(showId);
  };
}

/** An episode that is not stored is found through `previewShowId`. */
export function openEpisode(episodeId: number, previewShowId?: number): void {
  router.navigate(
    previewShowId
      ? `/episode/${episodeId}?show=${previewShowId}`
      : `/episode/${episodeId}`,
  );
}

/** Returns 0, which no record has, for a route parameter that is not an id. */
export function parseRouteId(parameter: string | undefined): number {
  return /^\d{1,15}$/.test(parameter ?? "") ? Number(parameter) : 0;
}
