import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { MINUTE_MS } from "@/constants/durations";
import { LIBRARY_KEY } from "@/hooks/library/use-library-query";
import type { Unsubscribe } from "@/model";

import { useServices } from "./use-services";

function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextMinute(): void {
    timer = setTimeout(
      () => {
        scheduleNextMinute();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleNextMinute();
  return () => clearTimeout(timer);
}

/** Connects the services to the screens and the operating system. Mount it once. */
export function useAppLifecycle(): void {
  const { changes, lifecycle } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") void lifecycle.handleForeground();
    });
    const subscriptions = [
      () => appState.remove(),
      changes.subscribeToChanges(() =>
        queryClient.invalidateQueries({ queryKey: [LIBRARY_KEY] }),
      ),
      subscribeToMinutes(changes.publishChange),
      lifecycle.watchConnection(),
      lifecycle.subscribeToEntryRoutes((route) => router.navigate(route)),
    ];
    void lifecycle.handleLaunch();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [changes, lifecycle, queryClient]);
}
