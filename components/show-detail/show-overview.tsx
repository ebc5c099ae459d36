import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BuyButton } from "@/components/shared/buy-button";
import { Poster } from "@/components/shared/poster";
import { Label } from "@/components/ui/label";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { Paragraph } from "@/components/ui/paragraph";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/layout";
import { SHOW_COLORS } from "@/constants/palette";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import type { ShowView } from "@/model";
import {
  convertHtmlToText,
  describeProgress,
  formatStatus,
  joinDetails,
  sumProgress,
} from "@/utils";

import { AlertModeRow } from "./alert-mode-row";
import { ColorPicker } from "./color-picker";
import { LoadNotice } from "./load-notice";
import { TimeOverrideRow } from "./time-override-row";

export function ShowOverview({ view }: { view: ShowView }): ReactElement {
  const { show, starredShow, outline } = view;
  const isCompact = useIsCompactLayout();
  const progress = sumProgress(outline.seasons);

  return (
    <View style={styles.overview}>
      <View style={[styles.identity, !isCompact && styles.sideBySide]}>
        <Poster url={show.posterUrl} width={100} />
        <View style={[styles.facts, !isCompact && styles.growing]}>
          <Label role="heading" variant="title" style={styles.name}>
            {show.name}
          </Label>
          <Label variant="detail" color="secondaryText" style={styles.details}>
            {joinDetails(
              show.premiereYear,
              show.network,
              formatStatus(show.status, outline.hasUpcomingDate),
            )}
          </Label>
          {starredShow && progress.airedCount > 0 && (
            <View style={styles.progress}>
              <Label variant="detail">{describeProgress(progress)}</Label>
              <ProgressBar
                value={progress.watchedCount}
                total={progress.airedCount}
                color={SHOW_COLORS[starredShow.colorIndex].hex}
              />
            </View>
          )}
          {starredShow && <ColorPicker show={starredShow} />}
        </View>
      </View>
      {show.summaryHtml ? (
        <Paragraph>{convertHtmlToText(show.summaryHtml)}</Paragraph>
      ) : null}
      {outline.latestEpisode && (
        <BuyButton
          label="Buy latest episode"
          showName={show.name}
          episode={outline.latestEpisode}
        />
      )}
      {starredShow && (
        <OutlinedGroup>
          <AlertModeRow show={starredShow} />
          <TimeOverrideRow show={starredShow} />
        </OutlinedGroup>
      )}
      <LoadNotice view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.large },
  identity: { gap: SPACING.large },
  sideBySide: { flexDirection: "row" },
  facts: { alignItems: "flex-start", gap: SPACING.tiny },
  growing: { flex: 1 },
  name: { maxWidth: "100%" },
  details: { paddingBottom: SPACING.small },
  progress: {
    alignSelf: "stretch",
    gap: SPACING.tiny,
    paddingBottom: SPACING.small,
  },
});
