export type ViolationKind =
  | "missedAlert"
  /** Doubled, at the wrong time, or for an episode that should have none. */
  | "extraAlert"
  | "quietHours"
  | "overLimit"
  | "wrongText"
  | "lostMark"
  | "extraMark"
  | "staleShow";

export type Violation = { kind: ViolationKind; time: string; detail: string };

export type ReportViolation = (kind: ViolationKind, detail: string) => void;

export type SimulationReport = {
  violations: Violation[];
  /** How often each event occurred, which shows that a clean run exercised it. */
  eventCounts: Record<string, number>;
};

export type Reporter = ReturnType<typeof createReporter>;

export function createReporter(getNow: () => number) {
  const report: SimulationReport = { violations: [], eventCounts: {} };
  return {
    report,
    reportViolation(kind: ViolationKind, detail: string) {
      const time = new Date(getNow()).toISOString();
      report.violations.push({ kind, time, detail });
    },
    countEvent(name: string) {
      report.eventCounts[name] = (report.eventCounts[name] ?? 0) + 1;
    },
  };
}
