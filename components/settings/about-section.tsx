import { router } from "expo-router";
import type { ReactElement } from "react";

import { Label } from "@/components/ui/label";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Section } from "@/components/ui/section";
import { TVMAZE_LICENSE_URL, TVMAZE_SITE_URL } from "@/constants/links";
import { openWebPage } from "@/hooks/external-links";
import { useAppConfig } from "@/hooks/use-settings";

export function AboutSection(): ReactElement {
  const { version } = useAppConfig();
  return (
    <Section title="About">
      <OutlinedGroup>
        <TextRow
          role="link"
          title="Show data from TVmaze"
          glyph="external"
          onPress={() => openWebPage(TVMAZE_SITE_URL)}
        />
        <TextRow
          role="link"
          title="Data licence: CC BY-SA 4.0"
          glyph="external"
          onPress={() => openWebPage(TVMAZE_LICENSE_URL)}
        />
        <TextRow
          title="Privacy"
          glyph="forward"
          onPress={() => router.navigate("/privacy")}
        />
        <TextRow
          title="Version"
          aside={<Label color="secondaryText">{version}</Label>}
        />
      </OutlinedGroup>
    </Section>
  );
}
