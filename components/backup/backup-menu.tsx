import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { Paragraph } from "@/components/ui/paragraph";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { useExport } from "@/hooks/transfer/use-export";

type BackupMenuProps = { errorMessage?: string; onImport(): void };

const EXPORTS = [
  {
    kind: "backup",
    glyph: "export",
    title: "Export backup",
    detail: "Your shows, ticks and settings in one file",
  },
  {
    kind: "calendar",
    glyph: "calendar",
    title: "Export calendar",
    detail: "Upcoming episodes, for any calendar app",
  },
] as const;

export function BackupMenu({
  errorMessage,
  onImport,
}: BackupMenuProps): ReactElement {
  const { activeKind, exportFile } = useExport();
  return (
    <ScrollContent>
      <Paragraph>
        Cuelight has no account. A backup file is how your history moves to a
        new phone.
      </Paragraph>
      <Section title="Export">
        <OutlinedGroup>
          {EXPORTS.map(({ kind, ...rowProps }) => (
            <TextRow
              key={kind}
              {...rowProps}
              trailing={kind === activeKind && <Spinner label="Exporting" />}
              disabled={activeKind !== null}
              onPress={() => exportFile(kind)}
            />
          ))}
        </OutlinedGroup>
      </Section>
      <Section title="Import">
        <OutlinedGroup>
          <TextRow
            title="Import a file"
            detail="A Cuelight backup, or an export from TV Time, Trakt, SeriesGuide, Showly or IMDb"
            glyph="import"
            onPress={onImport}
          />
        </OutlinedGroup>
        {errorMessage ? <Banner isError text={errorMessage} /> : null}
      </Section>
      <Paragraph>
        You see a preview first. Importing only adds: it never removes a show or
        a tick.
      </Paragraph>
    </ScrollContent>
  );
}
