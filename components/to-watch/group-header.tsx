import { type ReactElement, useState } from "react";

import { ColorBar } from "@/components/shared/show-marker";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { RoundButton } from "@/components/ui/round-button";
import { TextRow } from "@/components/ui/text-row";
import { openShow } from "@/hooks/navigation";
import { useWatchActions } from "@/hooks/use-watch-actions";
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
