import { useStore } from "zustand";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { useServices } from "@/hooks/root/use-services";
import type { AlertStatus, EpisodeAlertState } from "@/model";

import { reportFailure, showToast } from "./feedback";

export function useAlertStatus(): AlertStatus {
  return useStore(useServices().alerts.statusStore);
}

export function useEpisodeAlertState(
  episodeId: number,
): EpisodeAlertState | null | undefined {
  const { alerts } = useServices();
  return useLibraryQuery(["episodeAlert", episodeId], () =>
    alerts.getEpisodeAlertState(episodeId),
  );
}

export function useAlertActions(): {
  requestPermission(): Promise<void>;
  sendTrialAlert(): Promise<void>;
} {
  const { alerts } = useServices();

  async function sendTrialAlert(): Promise<void> {
    const isSent = await alerts.sendTrialAlert();
    showToast(
      isSent
        ? "A trial alert will arrive in a few seconds"
        : "Allow notifications to get alerts",
    );
  }

  return {
    requestPermission: () =>
      reportFailure(alerts.ensurePermission(), "Couldn't ask for permission"),
    sendTrialAlert: () =>
      reportFailure(sendTrialAlert(), "Couldn't schedule the trial alert"),
  };
}
