import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useAppLifecycle } from "@/hooks/root/use-app-lifecycle";
import { usePalette } from "@/hooks/use-palette";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

// Puts the tabs behind a screen that a link opens, so that Back leads to them.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { backdrop } = usePalette();
  const isMotionReduced = useReducedMotion();
  useAppLifecycle();

  const modalAnimation = isMotionReduced ? "fade" : "slide_from_bottom";
  return (
    <ThemeProvider
      value={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: backdrop },
      }}
    >
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "fade" : "default",
        }}
      >
        <Stack.Screen name="(tabs)" />
        {/* A native iOS modal would cover toasts, and make each screen opened from it a modal too. */}
        <Stack.Screen name="search" options={{ animation: modalAnimation }} />
        <Stack.Screen name="paywall" options={{ animation: modalAnimation }} />
      </Stack>
    </ThemeProvider>
  );
}
