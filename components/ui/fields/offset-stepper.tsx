import type { ReactElement } from "react";

import { ButtonRow } from "@/components/ui/buttons/button-row";
import { RoundButton } from "@/components/ui/buttons/round-button";

type StepperProps = {
  unit: string;
  value: number;
  maxMagnitude: number;
  onChange(value: number): void;
};

/** Steps a time offset between `-maxMagnitude` and `maxMagnitude`. */
export function OffsetStepper({
  unit,
  value,
  maxMagnitude,
  onChange,
}: StepperProps): ReactElement {
  return (
    <ButtonRow>
      <RoundButton
        glyph="remove"
        label={`One ${unit} earlier`}
        disabled={value <= -maxMagnitude}
        onPress={() => onChange(value - 1)}
      />
      <RoundButton
        glyph="add"
        label={`One ${unit} later`}
        disabled={value >= maxMagnitude}
        onPress={() => onChange(value + 1)}
      />
    </ButtonRow>
  );
}
