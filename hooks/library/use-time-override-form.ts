import { useState } from "react";

import { useServices } from "@/hooks/root/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import type { Show, TimeOverride, WallTime } from "@/model";
import { computeAirTime, describeAirTime, formatCode } from "@/utils";

import { useLibraryQuery } from "./use-library-query";

type Draft = {
  kind: TimeOverride["kind"];
  days: number;
  hours: number;
  time: WallTime;
};

const DEFAULT_DRAFT: Draft = {
  kind: "shift",
  days: 0,
  hours: 0,
  time: "09:00",
};

type TimeOverrideForm = {
  draft: Draft;
  changeDraft(changes: Partial<Draft>): void;
  /** What saving would store; null when the draft changes nothing. */
  timeOverride: TimeOverride | null;
  /** The draft applied to the show's nearest dated episode. */
  exampleText: string | null;
};

function buildOverride(
  { kind, days, hours, time }: Draft,
  timeZone: string,
): TimeOverride | null {
  if (kind === "fixed") return { kind, days, time, timeZone };
  return days === 0 && hours === 0 ? null : { kind, days, hours, timeZone };
}

export function useTimeOverrideForm(show: Show): TimeOverrideForm {
  const { library } = useServices();
  const timeContext = useTimeContext();
  const [draft, setDraft] = useState<Draft>({
    ...DEFAULT_DRAFT,
    ...show.timeOverride,
  });
  const episode = useLibraryQuery(["nearestEpisode", show.id], () =>
    library.findNearestEpisode(show.id),
  );
  const timeOverride = buildOverride(draft, timeContext.timeZone);
  const airTime =
    episode &&
    describeAirTime(
      { ...computeAirTime(episode, timeOverride), hasTimeOverride: false },
      timeContext,
    );

  return {
    draft,
    changeDraft: (changes) => setDraft({ ...draft, ...changes }),
    timeOverride,
    exampleText: episode ? `${formatCode(episode)}: ${airTime}` : null,
  };
}
