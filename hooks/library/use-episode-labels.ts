import { useSetting } from "@/hooks/use-settings";
import { useTimeContext } from "@/hooks/use-time-context";
import type { EpisodeItem } from "@/model";
import {
  describeAirTime,
  formatCode,
  formatSpokenCode,
  getVisibleTitle,
  joinDetails,
} from "@/utils";

type EpisodeLabels = {
  /** "S02E05 · Last Orders". */
  heading: string;
  airTime: string;
  /** The heading and air time for a screen reader. */
  spoken: string;
};

/** The one place where rows get an episode's title, so that none can leak a spoiler. */
export function useEpisodeLabels(episode: EpisodeItem): EpisodeLabels {
  const title = getVisibleTitle(episode, useSetting("hidesSpoilers"));
  const airTime = describeAirTime(episode, useTimeContext());
  return {
    heading: joinDetails(formatCode(episode), title),
    airTime,
    spoken: `${formatSpokenCode(episode)}, ${title}, ${airTime}`,
  };
}
