import type { ReactElement } from "react";

import { ShowMarker } from "@/components/shared/show-marker";
import { Banner } from "@/components/ui/banner";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { openShow } from "@/hooks/navigation";
import type { Statistics } from "@/model";
import { formatCount, formatDuration, joinDetails } from "@/utils";

import { ActivityChart } from "./activity-chart";
import { TotalTiles } from "./total-tiles";

export function StatisticsReport({
  statistics,
}: {
  statistics: Statistics;
}): ReactElement {
  return (
    <ScrollContent>
      <TotalTiles totals={statistics} />
      {statistics.watchedCount === 0 ? (
        <Banner
          glyph="chart"
          text="Tick off an episode to see your year and your most-watched shows here."
        />
      ) : (
        <>
          <Section title="Episodes in the last twelve months">
            <OutlinedGroup>
              <ActivityChart months={statistics.months} />
            </OutlinedGroup>
          </Section>
          <Section title="Most watched">
            <OutlinedGroup>
              {statistics.mostWatchedShows.map((show) => (
                <TextRow
                  key={show.showId}
                  isStrong
                  title={show.showName}
                  detail={joinDetails(
                    formatCount(show.watchedCount, "episode"),
                    show.watchedMinutes > 0 &&
                      formatDuration(show.watchedMinutes),
                  )}
                  leading={<ShowMarker show={show} />}
                  glyph="forward"
                  onPress={() => openShow(show.showId)}
                />
              ))}
            </OutlinedGroup>
          </Section>
        </>
      )}
    </ScrollContent>
  );
}
