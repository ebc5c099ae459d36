import type { ReactElement } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { MessageState } from "@/components/ui/message-state";
import { Spinner } from "@/components/ui/spinner";
import { openSearch } from "@/hooks/navigation";
import type { PendingLoad } from "@/model";

const NOT_FOUND_MESSAGES = {
  show: {
    title: "Show not found",
    detail: "The link may be wrong, or TVmaze no longer lists this show.",
  },
  episode: {
    title: "Episode not found",
    detail: "Its show is not starred, or TVmaze no longer lists this episode.",
  },
};

/** What a detail screen shows in place of a record that is not available. */
export function PendingDetail({
  subject,
  load,
}: {
  subject: "show" | "episode";
  load: PendingLoad;
}): ReactElement {
  switch (load.status) {
    case "loading":
      return <Spinner isLarge label={`Loading ${subject}`} />;
    case "offline":
      return (
        <MessageState
          glyph="offline"
          title={`This ${subject} needs a connection`}
          detail="Only starred shows are saved on this device."
        />
      );
    case "notFound":
      return (
        <MessageState glyph="search" {...NOT_FOUND_MESSAGES[subject]}>
          <PillButton label="Search" tone="filled" onPress={openSearch} />
        </MessageState>
      );
    case "failed":
      return (
        <MessageState
          glyph="warning"
          title={`Couldn't load this ${subject}`}
          detail="TVmaze didn't answer. Try again in a moment."
        >
          <PillButton
            label="Try again"
            tone="filled"
            onPress={load.retryLoad}
          />
        </MessageState>
      );
  }
}
