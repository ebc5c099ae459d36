import { type ReactElement, useState } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { RoundButton } from "@/components/ui/buttons/round-button";
import { ConfirmDialog } from "@/components/ui/overlays/confirm-dialog";
import { reportFailure } from "@/hooks/feedback";
import { useShowActions } from "@/hooks/library/use-show-actions";
import type { CatalogueShow, UnstarImpact } from "@/model";
import { formatCount } from "@/utils";

type StarButtonProps = {
  show: CatalogueShow;
  isStarred: boolean;
  hasText?: boolean;
};

function describeImpact({
  markCount,
  blocksStarringAgain,
}: UnstarImpact): string {
  const marks =
    markCount > 0 ? ` and ${formatCount(markCount, "watched mark")}` : "";
  const warning = blocksStarringAgain
    ? " You are over the free limit, so you can't star it again without upgrading."
    : "";
  return `This removes its alerts${marks}.${warning}`;
}

export function StarButton({
  show,
  isStarred,
  hasText,
}: StarButtonProps): ReactElement {
  const { starShow, getUnstarImpact, unstarShow } = useShowActions(show);
  const [unstarImpact, setUnstarImpact] = useState<UnstarImpact | null>(null);
  const label = `${isStarred ? "Unstar" : "Star"} ${show.name}`;
  const glyph = isStarred ? "star" : "starOutline";

  function onPress(): void {
    if (isStarred) void reportFailure(getUnstarImpact().then(setUnstarImpact));
    else starShow();
  }

  function onAnswer(isConfirmed: boolean): void {
    setUnstarImpact(null);
    if (isConfirmed) void unstarShow();
  }

  return (
    <>
      {hasText ? (
        <PillButton
          glyph={glyph}
          label={isStarred ? "Starred" : "Star"}
          spokenLabel={label}
          tone={isStarred ? "tinted" : "filled"}
          onPress={onPress}
        />
      ) : (
        <RoundButton
          glyph={glyph}
          label={label}
          tone={isStarred ? "filled" : "tinted"}
          onPress={onPress}
        />
      )}
      {unstarImpact && (
        <ConfirmDialog
          title={`Unstar ${show.name}?`}
          message={describeImpact(unstarImpact)}
          confirmLabel="Unstar"
          onAnswer={onAnswer}
        />
      )}
    </>
  );
}
