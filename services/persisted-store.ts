import PQueue from "p-queue";
import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/model";

export type PersistedStore<State> = StoreApi<State> & {
  /** Shows `changes` before they are written, and reverts them if the write fails. */
  saveChanges(changes: Partial<State>): Promise<void>;
};

/** Unlike zustand's `persist` middleware, rejects when a read or a write fails. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<State>,
): Promise<PersistedStore<State>> {
  const initialState = schema.parse(
    JSON.parse((await storage.getItem(key)) ?? "{}"),
  );
  const store = createStore(() => initialState);
  const writeQueue = new PQueue({ concurrency: 1 });

  async function writeChanges(changes: Partial<State>): Promise<void> {
    const previousState = store.getState();
    store.setState(changes);
    try {
      await storage.setItem(key, JSON.stringify(store.getState()));
    } catch (error) {
      store.setState(previousState);
      throw error;
    }
  }

  return {
    ...store,
    saveChanges: (changes) => writeQueue.add(() => writeChanges(changes)),
  };
}
