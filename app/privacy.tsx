import type { ReactElement } from "react";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Paragraph } from "@/components/ui/paragraph";
import { ScreenCard } from "@/components/ui/screen-card";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { openWebPage } from "@/hooks/external-links";
import { goBack } from "@/hooks/navigation";
import { useAppConfig } from "@/hooks/use-settings";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

const RECIPIENTS = [
  {
    title: "TVmaze",
    detail:
      "What you search for, the shows you star, open or import, your region for “On today”, and your IP address. Never what you have watched.",
  },
  {
    title: "The store",
    detail:
      "Your subscription, and the name and number of an episode when you tap Buy.",
  },
  {
    title: "Firebase Crashlytics",
    detail:
      "A technical report after a crash or an unexpected error, and a count of app starts, with the device model and an installation id. No show names and no analytics.",
  },
  {
    title: "Your own backups",
    detail: "The files you export, and your phone's system backup if it is on.",
  },
];

export default function PrivacyScreen(): ReactElement {
  const { privacyUrl } = useAppConfig();
  return (
    <ScreenCard title="Privacy" onBack={goBack}>
      <ScrollContent>
        <Paragraph>
          Cuelight has no account, no server and no advertising. Your shows,
          ticks and settings are stored on this device.
        </Paragraph>
        <Section title="What leaves this device">
          <OutlinedGroup>
            {RECIPIENTS.map((recipient) => (
              <TextRow key={recipient.title} isStrong {...recipient} />
            ))}
          </OutlinedGroup>
        </Section>
        {privacyUrl !== null && (
          <PillButton
            label="Read the full policy"
            onPress={() => openWebPage(privacyUrl)}
          />
        )}
      </ScrollContent>
    </ScreenCard>
  );
}
