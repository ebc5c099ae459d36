import type { ReactElement, ReactNode } from "react";

import { Glyph } from "./glyph";
import { OutlinedGroup } from "./outlined-group";
import { Sheet } from "./sheet";
import { TextRow } from "./text-row";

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
