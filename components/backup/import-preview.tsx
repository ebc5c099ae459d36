import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { PillButton } from "@/components/ui/buttons/pill-button";
import {
  GroupedList,
  type ListGroup,
} from "@/components/ui/lists/grouped-list";
import { OutlinedGroup } from "@/components/ui/lists/outlined-group";
import { TextRow } from "@/components/ui/lists/text-row";
import { ToggleRow } from "@/components/ui/lists/toggle-row";
import { Spinner } from "@/components/ui/spinner";
import { SPACING } from "@/constants/layout";
import { useShowCount } from "@/hooks/library/use-library";
import { useImportSelection } from "@/hooks/transfer/use-import-selection";
import type { ImportEntry, ImportOptions, ImportPlan } from "@/model";
import { formatCount, sumItems } from "@/utils";

import { PreviewRow } from "./preview-row";

type ImportPreviewProps = {
  plan: ImportPlan;
  onConfirm(plan: ImportPlan, options: ImportOptions): void;
};

/** Groups by the automatic match, so that a row stays in place when the user decides on it. */
function buildGroups({ entries }: ImportPlan): ListGroup<{ id: number }>[] {
  const listIndexes = (
    isIncluded: (entry: ImportEntry) => boolean,
  ): { id: number }[] =>
    entries.filter(isIncluded).map(({ index }) => ({ id: index }));
  return [
    {
      title: "To confirm",
      items: listIndexes(
        ({ show, candidates }) => !show && candidates.length > 0,
      ),
    },
    { title: "Found", items: listIndexes(({ show }) => show !== null) },
    {
      title: "Not found on TVmaze",
      items: listIndexes(
        ({ show, candidates }) => !show && candidates.length === 0,
      ),
    },
  ];
}

function describeLimit(freeSlotCount: number): string {
  return freeSlotCount === 0
    ? "The free plan has no room for more shows. Upgrade to bring them in."
    : `The free plan has room for ${formatCount(freeSlotCount, "more show")}. Pick which to bring, or upgrade to bring them all.`;
}

export function ImportPreview({
  plan,
  onConfirm,
}: ImportPreviewProps): ReactElement {
  const selection = useImportSelection(plan);
  const isLibraryEmpty = useShowCount() === 0;
  const [preferencesChoice, setPreferencesChoice] = useState<boolean | null>(
    null,
  );
  if (!selection) return <Spinner isLarge label="Loading preview" />;

  const { entries, selectedEntries, freeSlotCount } = selection;
  const selectedIndexes = new Set(selectedEntries.map(({ index }) => index));
  const showsText = formatCount(selectedEntries.length, "show");
  const marksText = formatCount(
    sumItems(selectedEntries, ({ watchedCount }) => watchedCount),
    "watched episode",
  );
  // On a new phone there is nothing to overwrite, so the backup's settings are the default.
  const appliesPreferences = preferencesChoice ?? isLibraryEmpty;
  const hasWork =
    selectedEntries.length > 0 ||
    (plan.preferences !== null && appliesPreferences);

  const header = (
    <View style={styles.header}>
      <OutlinedGroup>
        <TextRow
          isStrong
          title={plan.sourceName}
          detail={[
            `${showsText} and ${marksText} selected.`,
            ...plan.notes,
          ].join(" ")}
        />
        {plan.preferences && (
          <ToggleRow
            label="Use its settings and colours"
            detail="Replaces the ones you have now"
            isOn={appliesPreferences}
            onChange={setPreferencesChoice}
          />
        )}
      </OutlinedGroup>
      {freeSlotCount !== null && (
        <Banner glyph="starOutline" text={describeLimit(freeSlotCount)}>
          <PillButton
            label="Upgrade"
            tone="filled"
            onPress={selection.upgradeAndSelectAll}
          />
        </Banner>
      )}
    </View>
  );

  return (
    <>
      <GroupedList
        header={header}
        groups={buildGroups(plan)}
        renderItem={({ id }) => (
          <PreviewRow
            entry={entries[id]}
            isSelected={selectedIndexes.has(id)}
            selection={selection}
          />
        )}
      />
      <View style={styles.footer}>
        <PillButton
          label={`Import ${showsText}`}
          tone="filled"
          disabled={!hasWork}
          onPress={() =>
            onConfirm(
              { ...plan, entries },
              { selectedIndexes, appliesPreferences },
            )
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.large },
  footer: { paddingBottom: SPACING.huge },
});
