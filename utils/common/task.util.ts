/**
 * Returns a function that runs `task` one at a time. Calls made during a run
 * share one further run, so each caller's change is seen and bursts stay cheap.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    if (queuedRun) return queuedRun;
    queuedRun = activeRun.then(() => {
      queuedRun = null;
      return task();
    });
    // The rejection reaches the callers through `queuedRun`.
    activeRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
