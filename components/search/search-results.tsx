import type { ReactElement } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { MessageState } from "@/components/ui/message-state";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Spinner } from "@/components/ui/spinner";
import { useShowSearch } from "@/hooks/use-discovery";

import { OnToday } from "./on-today";
import { ResultList } from "./result-list";

export function SearchResults({ text }: { text: string }): ReactElement {
  const result = useShowSearch(text);

  if (!result) return <OnToday />;
  if (result.status === "loading") return <Spinner isLarge label="Searching" />;
  if (result.status === "offline") {
    return (
      <MessageState
        glyph="offline"
        title="Search needs a connection"
        detail="Your starred shows are still available offline."
      />
    );
  }
  if (result.status === "failed") {
    return (
      <MessageState
        glyph="warning"
        title="Couldn't search"
        detail="TVmaze didn't answer. Try again in a moment."
      >
        <PillButton
          label="Try again"
          tone="filled"
          onPress={result.retryLoad}
        />
      </MessageState>
    );
  }
  if (result.status !== "ready" || result.data.length === 0) {
    return (
      <MessageState
        glyph="search"
        title="No shows found"
        detail="Check the spelling, or try the show's original title."
      />
    );
  }
  return (
    // The key resets the scroll offset, so that the best match is in view.
    <ScrollContent key={result.data[0].id}>
      <ResultList shows={result.data} />
    </ScrollContent>
  );
}
