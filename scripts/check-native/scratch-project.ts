import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const PLATFORMS = ["ios", "android"] as const;

export type Platform = (typeof PLATFORMS)[number];

const SOURCE_ROOT = path.resolve(__dirname, "../..");
const EXCLUDED_PATHS = new Set([
  ".expo",
  ".git",
  "GoogleService-Info.plist",
  "android",
  "dev/dist",
  "dist",
  "google-services.json",
  "ios",
  "node_modules",
  "test-results",
]);
const OFFLINE_ENVIRONMENT = {
  CI: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Calls `action` with a temporary copy of the project that has no Firebase files. */
export async function withScratchProject(
  action: (projectRoot: string) => Promise<void> | void,
): Promise<void> {
  // Metro needs the real path, and the temporary directory is a symlink on macOS.
  const projectRoot = mkdtempSync(
    path.join(realpathSync(tmpdir()), "cuelight-native-"),
  );
  try {
    cpSync(SOURCE_ROOT, projectRoot, {
      recursive: true,
      filter: (source) =>
        !EXCLUDED_PATHS.has(path.relative(SOURCE_ROOT, source)),
    });
    symlinkSync(
      path.join(SOURCE_ROOT, "node_modules"),
      path.join(projectRoot, "node_modules"),
    );
    await action(projectRoot);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

/** Runs one of the expo package's executables and returns its standard output. */
export function runExpoBinary(
  projectRoot: string,
  binaryName: "cli" | "autolinking",
  args: string[],
): string {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${binaryName}`), ...args],
    {
      cwd: projectRoot,
      encoding: "utf8",
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    },
  );
}

export function readProjectFile(
  projectRoot: string,
  relativePath: string,
): string {
  return readFileSync(path.join(projectRoot, relativePath), "utf8");
}
