import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BuyButton } from "@/components/shared/buy-button";
import { Poster } from "@/components/shared/poster";
import { ShowMarker } from "@/components/shared/show-marker";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { Label } from "@/components/ui/label";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Paragraph } from "@/components/ui/paragraph";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SPACING } from "@/constants/layout";
import { useReturnToShow } from "@/hooks/navigation";
import { useSetting } from "@/hooks/use-settings";
import type { EpisodeView } from "@/model";
import {
  convertHtmlToText,
  formatCode,
  formatSpokenCode,
  getVisibleTitle,
  isSpoiler,
} from "@/utils";

import { AiringGroup } from "./airing-group";
import { WatchedGroup } from "./watched-group";

export function EpisodeDetail({ view }: { view: EpisodeView }): ReactElement {
  const { show, starredShow, episode } = view;
  const [isRevealed, setIsRevealed] = useState(false);
  const hidesSpoilers = useSetting("hidesSpoilers") && !isRevealed;
  const returnToShow = useReturnToShow(show.id);
  const title = getVisibleTitle(episode, hidesSpoilers);

  return (
    <ScrollContent>
      <OutlinedGroup>
        <TextRow
          isStrong
          title={show.name}
          detail={show.network}
          leading={
            starredShow ? (
              <ShowMarker show={starredShow} />
            ) : (
              <Poster url={show.posterUrl} />
            )
          }
          glyph="forward"
          onPress={returnToShow}
        />
      </OutlinedGroup>
      <View style={styles.heading}>
        <Label aria-hidden variant="section" color="secondaryText">
          {formatCode(episode)}
        </Label>
        <Label
          role="heading"
          aria-label={`${formatSpokenCode(episode)}, ${title}`}
          variant="title"
        >
          {title}
        </Label>
      </View>
      <AiringGroup view={view} />
      {isSpoiler(episode, hidesSpoilers) ? (
        <PillButton
          label="Reveal title and summary"
          glyph="reveal"
          tone="neutral"
          onPress={() => setIsRevealed(true)}
        />
      ) : (
        <Paragraph>
          {convertHtmlToText(episode.summaryHtml ?? "") || "No summary yet."}
        </Paragraph>
      )}
      <WatchedGroup view={view} />
      <View style={styles.footer}>
        <BuyButton label="Buy episode" showName={show.name} episode={episode} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.tiny, paddingInline: SPACING.small },
  footer: { marginTop: "auto" },
});
