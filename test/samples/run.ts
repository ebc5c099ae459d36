// Usage: npm run test:samples -- DIRECTORY [JEST_OPTION]...

import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const [directory, ...jestOptions] = process.argv.slice(2);

if (!directory || !existsSync(directory)) {
  console.error(
    `DIRECTORY must exist, got "${directory ?? ""}". Usage: npm run test:samples -- DIRECTORY`,
  );
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve("jest/bin/jest"),
    ...jestOptions,
    "--selectProjects",
    "samples",
  ],
  {
    stdio: "inherit",
    env: { ...process.env, SAMPLES_DIRECTORY: path.resolve(directory) },
  },
);
process.exit(status ?? 1);
