import type { Adapters } from "@/model";

/** What differs between a development build and a browser. */
export type System = {
  adapters: Pick<
    Adapters,
    "alertScheduler" | "shortcutMenu" | "entryRouteSources"
  >;
  registerBackgroundRefresh?(runRefresh: () => Promise<void>): void;
  recoverFromLock?(connectionPromise: Promise<unknown>): void;
};
