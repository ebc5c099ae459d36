import { type ReactElement, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { EpisodeTick } from "@/components/shared/episode-tick";
import { Glyph } from "@/components/ui/glyph";
import { Label } from "@/components/ui/label";
import { TextRow } from "@/components/ui/lists/text-row";
import { SPACING } from "@/constants/layout";
import { TINTED_ALPHA } from "@/constants/palette";
import { useEpisodeLabels } from "@/hooks/library/use-episode-labels";
import { useWatchActions } from "@/hooks/library/use-watch-actions";
import { openEpisode } from "@/hooks/navigation";
import { usePalette } from "@/hooks/use-palette";
import type { DatedEpisode } from "@/model";
import { formatRuntime, joinDetails } from "@/utils";

export function ToWatchRow({
  episode,
}: {
  episode: DatedEpisode;
}): ReactElement {
  const palette = usePalette();
  const { heading, airTime, spoken } = useEpisodeLabels(episode);
  const { setEpisodeWatched } = useWatchActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A mouse drag also ends in a click, which must not open the episode.
  const isSwipingRef = useRef(false);

  // A recycled row would otherwise stay open. `reset` skips the animation, but only
  // `close` disables the open row's tap gesture and calls `onSwipeableClose`.
  useLayoutEffect(() => {
    if (!isSwipingRef.current) return;
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [episode.id]);

  function onPress(): void {
    if (!isSwipingRef.current) openEpisode(episode.id);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={renderSwipeAction}
      renderRightActions={renderSwipeAction}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      // On release: `onSwipeableOpen` never fires if the animation is interrupted.
      onSwipeableWillOpen={() =>
        setEpisodeWatched(episode, true, { offersUndo: true })
      }
      childrenContainerStyle={{ backgroundColor: palette.card }}
    >
      <TextRow
        testID="to-watch-row"
        title={heading}
        detail={joinDetails(airTime, formatRuntime(episode))}
        aria-label={`${episode.showName}, ${spoken}`}
        control={
          <EpisodeTick
            offersUndo
            episode={episode}
            showName={episode.showName}
          />
        }
        onPress={onPress}
      />
    </Swipeable>
  );
}

function renderSwipeAction(): ReactElement {
  return <SwipeAction />;
}

function SwipeAction(): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[
        styles.action,
        { backgroundColor: palette.watched + TINTED_ALPHA },
      ]}
    >
      <Glyph name="check" color="watched" />
      <Label variant="button" color="watched">
        Watched
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tiny,
    paddingInline: SPACING.medium,
  },
});
