import { inspect, isDeepStrictEqual } from "node:util";

/** Prints the result. A mismatch sets the exit code and lets the remaining checks run. */
export function checkEqual<Value>(
  description: string,
  actual: Value,
  expected: Value,
): void {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`  ✓ ${description}`);
    return;
  }
  console.log(`  ✗ ${description}`);
  console.log(`    expected: ${inspect(expected)}`);
  console.log(`    actual: ${inspect(actual)}`);
  process.exitCode = 1;
}
