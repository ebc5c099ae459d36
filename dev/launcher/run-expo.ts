import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import type { CatalogueSource } from "../catalogue-source";
import { getStorageNamespace } from "./storage-namespace";

/** Runs the Expo CLI on the dev entry, and resolves to its exit code. */
export async function runExpo(
  cliArguments: string[],
  source: CatalogueSource,
  isOffline: boolean,
): Promise<number> {
  const child = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...cliArguments],
    {
      cwd: path.dirname(__dirname),
      stdio: "inherit",
      env: {
        EXPO_NO_TELEMETRY: "1",
        ...(isOffline && { EXPO_OFFLINE: "1" }),
        ...process.env,
        EXPO_PUBLIC_CATALOGUE_KIND: source.kind,
        EXPO_PUBLIC_CATALOGUE_URL: source.url,
        EXPO_PUBLIC_STORAGE_NAMESPACE: getStorageNamespace(source),
      },
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"] as const)
    process.on(signal, () => child.kill(signal));
  const [exitCode] = await once(child, "exit");
  return exitCode ?? 1;
}
