import type { ReactElement } from "react";

import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { ToggleRow } from "@/components/ui/lists/toggle-row";
import { Section } from "@/components/ui/section";
import { useSetting, useSettingsActions } from "@/hooks/use-settings";

type PreferenceRowProps = {
  name: "hidesSpoilers" | "hidesSpecials" | "uses12HourClock";
  label: string;
  detail: string;
};

export function DisplaySection(): ReactElement {
  return (
    <Section title="Display">
      <OutlinedGroup>
        <PreferenceRow
          name="hidesSpoilers"
          label="Hide spoilers"
          detail="Titles and summaries you haven't watched"
        />
        <PreferenceRow
          name="hidesSpecials"
          label="Hide specials"
          detail="Leaves them out of lists and alerts"
        />
        <PreferenceRow
          name="uses12HourClock"
          label="12-hour clock"
          detail="9:00 PM instead of 21:00"
        />
      </OutlinedGroup>
    </Section>
  );
}

function PreferenceRow({
  name,
  label,
  detail,
}: PreferenceRowProps): ReactElement {
  const isOn = useSetting(name);
  const { changePreferences } = useSettingsActions();
  return (
    <ToggleRow
      label={label}
      detail={detail}
      isOn={isOn}
      onChange={(value) => changePreferences({ [name]: value })}
    />
  );
}
