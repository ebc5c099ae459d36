import type { ReactElement, ReactNode } from "react";

import { Glyph } from "@/components/ui/glyph";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";

import { Sheet } from "./sheet";

type Choice = {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Omitted in a menu of actions. */
  isSelected?: boolean;
  onSelect(): void;
};

type ChoiceSheetProps = { title: string; choices: Choice[]; onClose(): void };

export function ChoiceSheet({
  title,
  choices,
  onClose,
}: ChoiceSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <OutlinedGroup>
        {choices.map(({ isSelected, onSelect, ...rowProps }, index) => (
          <TextRow
            key={index}
            {...rowProps}
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            trailing={isSelected && <Glyph name="check" color="tint" />}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </OutlinedGroup>
    </Sheet>
  );
}
