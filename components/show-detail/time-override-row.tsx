import { type ReactElement, useState } from "react";

import { TextRow } from "@/components/ui/lists/text-row";
import { Sheet } from "@/components/ui/overlays/sheet";
import { useShowActions } from "@/hooks/library/use-show-actions";
import { useTimeContext } from "@/hooks/use-time-context";
import type { Show, TimeOverride } from "@/model";
import { describeTimeOverride } from "@/utils";

import { TimeOverrideForm } from "./time-override-form";

export function TimeOverrideRow({ show }: { show: Show }): ReactElement {
  const { changePreferences } = useShowActions(show);
  const timeContext = useTimeContext();
  const [isOpen, setIsOpen] = useState(false);

  function onSave(timeOverride: TimeOverride | null): void {
    setIsOpen(false);
    void changePreferences({ timeOverride });
  }

  return (
    <>
      <TextRow
        title="Air time"
        detail={describeTimeOverride(show.timeOverride, timeContext)}
        glyph="forward"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="When it reaches you" onClose={() => setIsOpen(false)}>
          <TimeOverrideForm show={show} onSave={onSave} />
        </Sheet>
      )}
    </>
  );
}
