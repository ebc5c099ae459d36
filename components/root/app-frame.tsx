import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { KeyboardAvoidingView, Platform, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { ToastHost } from "@/components/ui/overlays/toast-host";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/constants/palette";
import { PaletteContext } from "@/hooks/use-palette";
import { useSpaceKey } from "@/hooks/use-space-key";

/** The theme, insets, gestures and toasts: all that works without the database. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const palette = useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  useSpaceKey();

  useEffect(() => {
    void setBackgroundColorAsync(palette.backdrop);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView
        style={{
          flex: 1,
          overflow: "hidden",
          backgroundColor: palette.backdrop,
        }}
      >
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* Android draws edge to edge, so the window does not shrink for the keyboard. */}
          <KeyboardAvoidingView
            behavior={Platform.select({ android: "height" })}
            style={{ flex: 1 }}
          >
            {children}
            <ToastHost />
          </KeyboardAvoidingView>
          <StatusBar style="auto" />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}
