import { router } from "expo-router";
import type { ReactElement } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { MessageState } from "@/components/ui/message-state";
import { ScreenCard } from "@/components/ui/screen-card";
import { goBack } from "@/hooks/navigation";

export default function NotFoundScreen(): ReactElement {
  return (
    <ScreenCard onBack={goBack}>
      <MessageState
        glyph="search"
        title="Page not found"
        detail="This link doesn't lead anywhere in Cuelight."
      >
        <PillButton
          label="Go to Upcoming"
          tone="filled"
          onPress={() => router.dismissTo("/")}
        />
      </MessageState>
    </ScreenCard>
  );
}
