import type { ReactElement } from "react";

import { MessageState } from "@/components/ui/message-state";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { MIN_SEARCH_LENGTH } from "@/constants/limits";
import { useShowsOnToday } from "@/hooks/use-discovery";

import { ResultList } from "./result-list";

export function OnToday(): ReactElement {
  const result = useShowsOnToday();

  if (result.status !== "ready" || result.data.length === 0) {
    return (
      <MessageState
        glyph="search"
        title="Find a show"
        detail={`Type at least ${MIN_SEARCH_LENGTH} characters of its name.`}
      >
        {result.status === "loading" && (
          <Spinner label="Loading what is on today" />
        )}
      </MessageState>
    );
  }
  return (
    <ScrollContent>
      <Section title="On today">
        <ResultList shows={result.data} />
      </Section>
    </ScrollContent>
  );
}
