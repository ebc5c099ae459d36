import type { ReactElement } from "react";
import { View } from "react-native";

import { ButtonRow } from "@/components/ui/buttons/button-row";
import { SegmentedControl } from "@/components/ui/fields/segmented-control";
import { TimeField } from "@/components/ui/fields/time-field";
import { Label } from "@/components/ui/label";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Section } from "@/components/ui/section";
import { SPACING } from "@/constants/layout";
import {
  hasExactAlarmSetting,
  openExactAlarmSettings,
} from "@/hooks/external-links";
import { useAlertActions } from "@/hooks/use-alerts";
import {
  useAppConfig,
  useSetting,
  useSettingsActions,
} from "@/hooks/use-settings";
import { LEAD_MINUTES } from "@/model";

import { NotificationsRow } from "./notifications-row";
import { PermissionPrompt } from "./permission-prompt";

const LEAD_OPTIONS = LEAD_MINUTES.map((value) => ({
  value,
  label: value === 0 ? "At air" : `${value} min`,
}));

export function AlertsSection(): ReactElement {
  const notificationsOn = useSetting("notificationsOn");
  const leadMinutes = useSetting("leadMinutes");
  const quietStart = useSetting("quietStart");
  const quietEnd = useSetting("quietEnd");
  const { androidPackage } = useAppConfig();
  const { changePreferences } = useSettingsActions();
  const { sendTrialAlert } = useAlertActions();

  return (
    <Section title="Alerts">
      {notificationsOn && <PermissionPrompt />}
      <OutlinedGroup>
        <NotificationsRow />
        <TextRow title="Lead time">
          <View style={{ marginTop: SPACING.tiny }}>
            <SegmentedControl
              label="Lead time"
              options={LEAD_OPTIONS}
              value={leadMinutes}
              onChange={(value) => changePreferences({ leadMinutes: value })}
            />
          </View>
        </TextRow>
        <TextRow
          title="Quiet hours"
          detail={quietStart === quietEnd ? "Off" : null}
          aside={
            <ButtonRow>
              <TimeField
                label="Quiet hours start"
                time={quietStart}
                onChange={(time) => changePreferences({ quietStart: time })}
              />
              <Label aria-hidden>–</Label>
              <TimeField
                label="Quiet hours end"
                time={quietEnd}
                onChange={(time) => changePreferences({ quietEnd: time })}
              />
            </ButtonRow>
          }
        />
        {hasExactAlarmSetting() && (
          <TextRow
            title="Allow exact alarms"
            detail="Without this, Android can deliver alerts up to an hour late"
            glyph="external"
            onPress={() => openExactAlarmSettings(androidPackage)}
          />
        )}
        {notificationsOn && (
          <TextRow
            title="Send a trial alert"
            glyph="alert"
            onPress={sendTrialAlert}
          />
        )}
      </OutlinedGroup>
    </Section>
  );
}
