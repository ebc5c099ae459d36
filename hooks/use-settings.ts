import { useStore } from "zustand";

import { useServices } from "@/hooks/root/use-services";
import type { AppConfig, Preferences, Settings } from "@/model";

import { reportFailure, showToast } from "./feedback";

export function useAppConfig(): AppConfig {
  return useServices().config;
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useServices().settings.store, (settings) => settings[key]);
}

type SettingsActions = {
  changePreferences(changes: Partial<Preferences>): Promise<void>;
  deleteAllData(): Promise<void>;
};

export function useSettingsActions(): SettingsActions {
  const { settings } = useServices();
  return {
    changePreferences: (changes) =>
      reportFailure(settings.changePreferences(changes)),
    deleteAllData: () =>
      reportFailure(
        settings.deleteAllData().then(() => showToast("All data deleted")),
        "Couldn't delete everything. Try again.",
      ),
  };
}
