// Usage: npm run test:year -- [--seed INTEGER] [--zone IANA_ZONE]...

import { parseArgs } from "node:util";

import { runSimulation, TIME_ZONES } from "./simulation";

const PRINTED_VIOLATION_COUNT = 5;

async function runYear() {
  const { values } = parseArgs({
    options: {
      seed: { type: "string", default: "1" },
      zone: { type: "string", multiple: true, default: TIME_ZONES },
    },
  });
  const firstSeed = Number(values.seed);
  if (!Number.isInteger(firstSeed))
    throw new Error(`--seed must be an integer, got "${values.seed}"`);

  for (const [index, homeZone] of values.zone.entries()) {
    // Each zone gets a different year. The printed options reproduce it alone.
    const seed = firstSeed + index;
    const { violations, eventCounts } = await runSimulation({
      seed,
      homeZone,
      startDate: "2027-01-01",
      dayCount: 365,
    });
    console.log(
      `--seed ${seed} --zone ${homeZone}: ${violations.length} violations;`,
      `${eventCounts.deliverAlert} alerts, ${eventCounts.deliverNotice} notices,`,
      `${eventCounts.transferMark} transferred marks, ${eventCounts.failRequest} failed requests`,
    );
    if (violations.length > 0) {
      console.table(violations.slice(0, PRINTED_VIOLATION_COUNT));
      process.exitCode = 1;
    }
  }
}

void runYear();
