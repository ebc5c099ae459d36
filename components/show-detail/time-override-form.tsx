import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { PillButton } from "@/components/ui/buttons/pill-button";
import { OffsetStepper } from "@/components/ui/fields/offset-stepper";
import { SegmentedControl } from "@/components/ui/fields/segmented-control";
import { TimeField } from "@/components/ui/fields/time-field";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Paragraph } from "@/components/ui/paragraph";
import { MAX_OVERRIDE_DAYS, MAX_OVERRIDE_HOURS } from "@/constants/limits";
import { useTimeOverrideForm } from "@/hooks/library/use-time-override-form";
import type { Show, TimeOverride } from "@/model";
import { describeOffset } from "@/utils";

type TimeOverrideFormProps = {
  show: Show;
  onSave(timeOverride: TimeOverride | null): void;
};

const KIND_OPTIONS = [
  { value: "shift", label: "Shift" },
  { value: "fixed", label: "Set a time" },
] as const;

const KIND_HINTS = {
  shift:
    "For a show that reaches your country later. Lists and alerts follow your time.",
  fixed:
    "For a streamer that announces no time. Lists and alerts follow your time.",
};

export function TimeOverrideForm({
  show,
  onSave,
}: TimeOverrideFormProps): ReactElement {
  const { draft, changeDraft, timeOverride, exampleText } =
    useTimeOverrideForm(show);
  return (
    <>
      <SegmentedControl
        label="Kind of change"
        options={KIND_OPTIONS}
        value={draft.kind}
        onChange={(kind) => changeDraft({ kind })}
      />
      <Paragraph>{KIND_HINTS[draft.kind]}</Paragraph>
      <OutlinedGroup>
        <TextRow
          title="Days"
          detail={describeOffset(draft.days, "day") ?? "Same day"}
          aside={
            <OffsetStepper
              unit="day"
              value={draft.days}
              maxMagnitude={MAX_OVERRIDE_DAYS}
              onChange={(days) => changeDraft({ days })}
            />
          }
        />
        {draft.kind === "shift" ? (
          <TextRow
            title="Hours"
            detail={describeOffset(draft.hours, "hour") ?? "Same hour"}
            aside={
              <OffsetStepper
                unit="hour"
                value={draft.hours}
                maxMagnitude={MAX_OVERRIDE_HOURS}
                onChange={(hours) => changeDraft({ hours })}
              />
            }
          />
        ) : (
          <TextRow
            title="Arrives at"
            detail="Your local time"
            aside={
              <TimeField
                label="Arrival time"
                time={draft.time}
                onChange={(time) => changeDraft({ time })}
              />
            }
          />
        )}
      </OutlinedGroup>
      {exampleText !== null && <Banner glyph="calendar" text={exampleText} />}
      <PillButton
        label="Save"
        tone="filled"
        onPress={() => onSave(timeOverride)}
      />
      {show.timeOverride && (
        <PillButton
          label="Use the announced time"
          onPress={() => onSave(null)}
        />
      )}
    </>
  );
}
