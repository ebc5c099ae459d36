import { createHash } from "node:crypto";

import type { CatalogueSource } from "../catalogue-source";

/** Show ids mean different things in each catalogue, so each has its own storage. */
export function getStorageNamespace({ kind, url }: CatalogueSource): string {
  // Hashed, because SQLite in a browser refuses a long file name.
  const urlHash = createHash("sha256").update(url).digest("hex").slice(0, 12);
  return `cuelight-${kind === "custom" ? urlHash : kind}`;
}
