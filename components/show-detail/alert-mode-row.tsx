import { type ReactElement, useState } from "react";

import { TextRow } from "@/components/ui/lists/text-row";
import { ChoiceSheet } from "@/components/ui/overlays/choice-sheet";
import { useShowActions } from "@/hooks/library/use-show-actions";
import { ALERT_MODES, type AlertMode, type Show } from "@/model";

const MODE_TEXTS: Record<AlertMode, { title: string; detail: string }> = {
  all: { title: "Every episode", detail: "An alert before each one airs" },
  premieres: {
    title: "Season premieres only",
    detail: "An alert when a new season starts",
  },
  muted: { title: "Muted", detail: "No alerts; the show stays in your lists" },
};

export function AlertModeRow({ show }: { show: Show }): ReactElement {
  const { changePreferences } = useShowActions(show);
  const [isOpen, setIsOpen] = useState(false);
  const choices = ALERT_MODES.map((alertMode) => ({
    ...MODE_TEXTS[alertMode],
    isSelected: alertMode === show.alertMode,
    onSelect: () => changePreferences({ alertMode }),
  }));

  return (
    <>
      <TextRow
        title="Alerts"
        detail={MODE_TEXTS[show.alertMode].title}
        glyph="forward"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Alerts for this show"
          choices={choices}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
