import { deviceConnectivity } from "@/adapters/device";
import type { Connectivity } from "@/model";

import type { CatalogueSource } from "./catalogue-source";

/** A catalogue on loopback still answers when the machine has no network. */
export function createDevConnectivity({
  kind,
  url,
}: CatalogueSource): Connectivity {
  if (kind === "live") return deviceConnectivity;

  async function isOnline(): Promise<boolean> {
    if (await deviceConnectivity.isOnline()) return true;
    return fetch(`${url}/shows/1`).then(
      () => true,
      () => false,
    );
  }

  return {
    isOnline,
    subscribeToChanges: (listener) =>
      deviceConnectivity.subscribeToChanges(() => isOnline().then(listener)),
  };
}
