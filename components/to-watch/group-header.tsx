import { type ReactElement, useState } from "react";

import { ColorBar } from "@/components/shared/show-marker";
import { RoundButton } from "@/components/ui/buttons/round-button";
import { TextRow } from "@/components/ui/lists/text-row";
import { ChoiceSheet } from "@/components/ui/overlays/choice-sheet";
import { useWatchActions } from "@/hooks/library/use-watch-actions";
import { openShow } from "@/hooks/navigation";
import type { ToWatchGroup } from "@/model";
import { formatNumber } from "@/utils";

export function GroupHeader({ group }: { group: ToWatchGroup }): ReactElement {
  const { setSelectionWatched } = useWatchActions();
  // Holds the group itself, since this row can be recycled while its menu is open.
  const [menuGroup, setMenuGroup] = useState<ToWatchGroup | null>(null);

  return (
    <>
      <TextRow
        isStrong
        title={group.showName}
        detail={`${formatNumber(group.unwatchedCount)} unwatched`}
        leading={<ColorBar colorIndex={group.colorIndex} />}
        control={
          <RoundButton
            glyph="more"
            label={`Menu for ${group.showName}`}
            onPress={() => setMenuGroup(group)}
          />
        }
        onPress={() => openShow(group.showId)}
      />
      {menuGroup && (
        <ChoiceSheet
          title={menuGroup.showName}
          choices={[
            {
              title: "Mark all watched",
              onSelect: () =>
                setSelectionWatched(
                  { kind: "toWatch", showId: menuGroup.showId },
                  true,
                ),
            },
            { title: "Open show", onSelect: () => openShow(menuGroup.showId) },
          ]}
          onClose={() => setMenuGroup(null)}
        />
      )}
    </>
  );
}
