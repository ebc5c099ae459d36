import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { enableScreens } from "react-native-screens";

import { Glyph } from "@/components/ui/glyph";
import type { GlyphName } from "@/components/ui/glyph-names";
import { MAX_CARD_WIDTH, TAB_BAR_HEIGHT } from "@/constants/layout";
import { playLightHaptic } from "@/hooks/feedback";
import { useToWatchCount } from "@/hooks/library/use-library";
import { usePalette } from "@/hooks/use-palette";

// Already on for phones. In a browser it takes inactive tabs out of the focus order.
enableScreens();

const MAX_BADGE_COUNT = 99;

function createTabIcon(
  glyph: GlyphName,
): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return (
      <Glyph
        name={glyph}
        color={focused ? "tint" : "secondaryText"}
        size={28}
      />
    );
  };
}

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export default function TabsLayout(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const toWatchCount = useToWatchCount() ?? 0;

  return (
    <Tabs
      screenListeners={{ tabPress: playLightHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.tint,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: "below-icon",
        // As in the system's own tab bars, whose height is fixed.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [
          styles.badge,
          { backgroundColor: palette.tint, color: palette.onTint },
        ],
        tabBarStyle: [
          styles.bar,
          {
            height: TAB_BAR_HEIGHT + insets.bottom,
            backgroundColor: palette.backdrop,
          },
        ],
      }}
    >
      <Tabs.Screen
        name="index"
        options={{ title: "Upcoming", tabBarIcon: createTabIcon("calendar") }}
      />
      <Tabs.Screen
        name="to-watch"
        options={{
          title: "To Watch",
          tabBarIcon: createTabIcon("checklist"),
          tabBarBadge: formatBadge(toWatchCount),
          tabBarAccessibilityLabel:
            toWatchCount > 0
              ? `To Watch, ${toWatchCount} unwatched`
              : "To Watch",
        }}
      />
      <Tabs.Screen
        name="shows"
        options={{ title: "Shows", tabBarIcon: createTabIcon("star") }}
      />
      <Tabs.Screen
        name="settings"
        options={{ title: "Settings", tabBarIcon: createTabIcon("settings") }}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CARD_WIDTH,
    paddingTop: 3,
    borderTopWidth: 0,
    elevation: 0,
  },
  label: { marginTop: 2, fontFamily: "System", fontSize: 11 },
  badge: { end: -14, fontFamily: "System", fontSize: 11, fontWeight: "700" },
});
