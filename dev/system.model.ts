import type { Adapters } from "@/model";

/** The parts of the operating system that a browser lacks. */
export type System = {
  adapters: Pick<
    Adapters,
    "alertScheduler" | "shortcutMenu" | "entryRouteSources"
  >;
  registerBackgroundRefresh?(runRefresh: () => Promise<void>): void;
};
