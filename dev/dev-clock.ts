import { deviceClock } from "@/adapters/device";
import type { Clock } from "@/model";

let offsetMs = 0;

/** The device's clock, plus an offset that the developer panel controls. */
export const devClock: Clock = {
  ...deviceClock,
  getNow: () => deviceClock.getNow() + offsetMs,
};

export function advanceClock(durationMs: number): void {
  offsetMs += durationMs;
}

export function resetClock(): void {
  offsetMs = 0;
}
