import type { ReactElement } from "react";

import { MessageState } from "@/components/ui/message-state";
import { ScreenCard } from "@/components/ui/screen-card";
import { DatabaseOpenError } from "@/model";

const MESSAGES = {
  locked: {
    title: "Cuelight is open in another tab",
    detail: "Close the other tab, then reload this one. Nothing was changed.",
  },
  newerSchema: {
    title: "Update Cuelight to open your shows",
    detail:
      "They were saved by a newer version of the app. Nothing was changed.",
  },
  unknown: {
    title: "Couldn't open your saved shows",
    detail:
      "Nothing was changed. Check that the device has free space, then close Cuelight and open it again.",
  },
};

export function StartupFailure({ error }: { error: unknown }): ReactElement {
  return (
    <ScreenCard title="Cuelight">
      <MessageState
        glyph="warning"
        {...MESSAGES[
          error instanceof DatabaseOpenError ? error.kind : "unknown"
        ]}
      />
    </ScreenCard>
  );
}
