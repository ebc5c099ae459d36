import { useStore } from "zustand";

import { useServices } from "@/hooks/root/use-services";
import type { TaskProgress } from "@/model";

export function useIsOnline(): boolean {
  return useStore(
    useServices().lifecycle.connectionStore,
    ({ isOnline }) => isOnline,
  );
}

export function useRefreshProgress(): TaskProgress | null {
  return useStore(
    useServices().refresh.statusStore,
    ({ progress }) => progress,
  );
}

export function useHasRefreshFailed(): boolean {
  return useStore(
    useServices().refresh.statusStore,
    ({ hasFailed }) => hasFailed,
  );
}

export function useRefreshActions(): {
  refreshChanged(): Promise<void>;
  refreshAll(): Promise<void>;
} {
  const { refresh } = useServices();
  return {
    refreshChanged: () => refresh.refreshLibrary("changed"),
    refreshAll: () => refresh.refreshLibrary("all"),
  };
}
