import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PillButton } from "@/components/ui/buttons/pill-button";
import { GroupedList } from "@/components/ui/lists/grouped-list";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { SPACING } from "@/constants/layout";
import type { ImportEntryResult } from "@/model";
import { buildImportReport, formatCount } from "@/utils";

type ImportResultProps = {
  results: ImportEntryResult[];
  onContinue(): void;
  onDone(): void;
};

function describeOmittedCount(episodeCount: number): string | null {
  return episodeCount > 0
    ? `${formatCount(episodeCount, "watched episode")} left out`
    : null;
}

export function ImportResult({
  results,
  onContinue,
  onDone,
}: ImportResultProps): ReactElement {
  const report = buildImportReport(results);
  const header = (
    <OutlinedGroup>
      <TextRow
        isStrong
        title={`Added ${formatCount(report.addedShowCount, "show")} and ${formatCount(report.addedMarkCount, "watched episode")}`}
        detail={describeOmittedCount(report.omittedEpisodeCount)}
        glyph={report.isIncomplete ? "warning" : "checked"}
      />
    </OutlinedGroup>
  );

  return (
    <>
      <GroupedList
        header={header}
        groups={report.omissions}
        renderItem={({ label, episodeCount }) => (
          <TextRow title={label} detail={describeOmittedCount(episodeCount)} />
        )}
      />
      <View style={styles.footer}>
        {report.isIncomplete && (
          <PillButton label="Import the rest" onPress={onContinue} />
        )}
        <PillButton label="Done" tone="filled" onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.medium, paddingBottom: SPACING.huge },
});
