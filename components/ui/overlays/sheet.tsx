import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { usePathname } from "expo-router";
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from "react";
import {
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RoundButton } from "@/components/ui/buttons/round-button";
import { Label } from "@/components/ui/label";
import { MAX_CARD_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { SCRIM_COLOR } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";

type SheetProps = PropsWithChildren<{
  title: string;
  /** Set when the content has its own vertical gesture, such as a picker wheel. */
  hasInnerGesture?: boolean;
  onClose(): void;
}>;

/**
 * Open while it is mounted. The Modal supplies what the sheet lacks: Android's
 * back button, the Escape key, and confining focus and screen readers.
 */
export function Sheet({
  title,
  hasInnerGesture,
  onClose,
  children,
}: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const marginHorizontal = Math.max(0, (width - MAX_CARD_WIDTH) / 2);
  const pathname = usePathname();
  const [openingPathname] = useState(pathname);

  // An alert or a shortcut can open another screen underneath.
  useEffect(() => {
    if (pathname !== openingPathname) onClose();
  }, [pathname, openingPathname, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => sheetRef.current?.close()}
          style={styles.scrim}
        />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={!hasInnerGesture}
          topInset={insets.top + SPACING.huge}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={[
            styles.sheet,
            { backgroundColor: palette.card, marginHorizontal },
          ]}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.huge },
              ]}
            >
              <View style={styles.header}>
                <Label role="heading" variant="heading" style={styles.title}>
                  {title}
                </Label>
                <RoundButton glyph="close" label="Close" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetHandle(): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: palette.line }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  handleArea: { alignItems: "center", paddingBlock: 10 },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.large, paddingInline: SPACING.large },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  title: { flex: 1, paddingLeft: SPACING.small },
});
