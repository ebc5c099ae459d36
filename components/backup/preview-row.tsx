import { type ReactElement, useState } from "react";

import { Poster } from "@/components/shared/poster";
import { TickButton } from "@/components/ui/buttons/tick-button";
import { Label } from "@/components/ui/label";
import { TextRow } from "@/components/ui/lists/text-row";
import { ChoiceSheet } from "@/components/ui/overlays/choice-sheet";
import type { ImportSelection } from "@/hooks/transfer/use-import-selection";
import type { ImportEntry } from "@/model";
import { formatCount, joinDetails } from "@/utils";

type PreviewRowProps = {
  entry: ImportEntry;
  isSelected: boolean;
  selection: ImportSelection;
};

export function PreviewRow({
  entry,
  isSelected,
  selection,
}: PreviewRowProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { label, show, candidates } = entry;
  const isMatchedByTitle = candidates.length > 0;
  const choices = [
    ...candidates.map((candidate) => ({
      title: candidate.name,
      detail: joinDetails(candidate.premiereYear, candidate.network),
      leading: <Poster url={candidate.posterUrl} />,
      isSelected: candidate.id === show?.id,
      onSelect: () => selection.chooseMatch(entry, candidate),
    })),
    {
      title: "None of these",
      onSelect: () => selection.chooseMatch(entry, null),
    },
  ];

  return (
    <>
      <TextRow
        isStrong
        title={show?.name ?? label}
        detail={joinDetails(
          show && show.premiereYear,
          formatCount(entry.watchedCount, "watched episode"),
        )}
        leading={<Poster url={show?.posterUrl ?? null} />}
        control={
          show && (
            <TickButton
              label={`Import ${show.name}`}
              isChecked={isSelected}
              onPress={() => selection.toggleEntry(entry)}
            />
          )
        }
        onPress={isMatchedByTitle ? () => setIsChoosing(true) : undefined}
      >
        {isMatchedByTitle && (
          <Label variant="emphasis" color="tint">
            {show
              ? "Matched by title. Tap to change"
              : "Tap to choose the right show"}
          </Label>
        )}
      </TextRow>
      {isChoosing && (
        <ChoiceSheet
          title={`Which show is “${label}”?`}
          choices={choices}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
