import { type ReactElement, useState } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { ChoiceSheet } from "@/components/ui/overlays/choice-sheet";
import { MEDIA_STORES, openStoreSearch } from "@/hooks/external-links";
import type { EpisodeCode } from "@/model";

type BuyButtonProps = { label: string; showName: string; episode: EpisodeCode };

export function BuyButton({
  label,
  showName,
  episode,
}: BuyButtonProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const choices = MEDIA_STORES.map((store) => ({
    title: store.name,
    onSelect: () => openStoreSearch(store, showName, episode),
  }));

  return (
    <>
      <PillButton
        label={label}
        onPress={
          choices.length === 1 ? choices[0].onSelect : () => setIsChoosing(true)
        }
      />
      {isChoosing && (
        <ChoiceSheet
          title="Choose a store"
          choices={choices}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
