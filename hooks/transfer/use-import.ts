import { useEffect, useEffectEvent, useRef, useState } from "react";

import { showToast } from "@/hooks/feedback";
import { useServices } from "@/hooks/root/use-services";
import {
  type ImportEntryResult,
  ImportError,
  type ImportOptions,
  type ImportPlan,
  type TaskControl,
  type TaskProgress,
} from "@/model";

type ImportState =
  | { step: "idle"; errorMessage?: string }
  | { step: "matching" | "merging"; progress: TaskProgress | null }
  | { step: "preview"; plan: ImportPlan }
  | { step: "result"; plan: ImportPlan; results: ImportEntryResult[] };

type ImportFlow = {
  state: ImportState;
  pickFiles(): Promise<void>;
  runImport(plan: ImportPlan, options: ImportOptions): Promise<void>;
  reviewPlan(plan: ImportPlan): void;
  /** Stops the running step. Shows that were already merged stay. */
  cancelStep(): void;
  resetImport(): void;
};

function describeError(error: unknown): ImportState {
  const errorMessage =
    error instanceof ImportError
      ? error.message
      : "Couldn't read or save the file's contents. Try again.";
  return { step: "idle", errorMessage };
}

export function useImport(): ImportFlow {
  const { imports, refresh } = useServices();
  const [state, setState] = useState<ImportState>({ step: "idle" });
  const controllerRef = useRef<AbortController>(null);

  // The system's back button or gesture can close the screen during a step.
  const onUnmount = useEffectEvent(() => {
    controllerRef.current?.abort();
    if (state.step === "matching" || state.step === "merging")
      showToast("Import stopped. Import the same file again to carry on.");
  });
  useEffect(() => () => onUnmount(), []);

  function startStep(step: "matching" | "merging"): TaskControl {
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ step, progress: null });
    return {
      signal: controller.signal,
      // Requests still in flight can report after the step has failed.
      onProgress: (progress) =>
        setState((current) =>
          current.step === step ? { step, progress } : current,
        ),
    };
  }

  async function preparePlan(): Promise<ImportState> {
    const files = await imports.pickFiles();
    const plan =
      files.length > 0
        ? await imports.prepareImport(files, startStep("matching"))
        : null;
    return plan ? { step: "preview", plan } : { step: "idle" };
  }

  async function mergePlan(
    plan: ImportPlan,
    options: ImportOptions,
  ): Promise<ImportState> {
    const results = await imports.runImport(
      plan,
      options,
      startStep("merging"),
    );
    // A backup's air times are as old as the backup.
    if (plan.preferences) void refresh.refreshLibrary();
    return { step: "result", plan, results };
  }

  return {
    state,
    pickFiles: () => preparePlan().catch(describeError).then(setState),
    runImport: (plan, options) =>
      mergePlan(plan, options).catch(describeError).then(setState),
    reviewPlan: (plan) => setState({ step: "preview", plan }),
    cancelStep: () => controllerRef.current?.abort(),
    resetImport: () => setState({ step: "idle" }),
  };
}
