import { createHarness, type Harness, type HarnessOptions } from "./harness";

const openHarnesses: Harness[] = [];

afterEach(() =>
  Promise.all(openHarnesses.splice(0).map((harness) => harness.close())),
);

/** Creates a harness that is closed when the Jest test ends. */
export async function startHarness(options?: HarnessOptions) {
  const harness = await createHarness(options);
  openHarnesses.push(harness);
  return harness;
}
