import type { Harness } from "@/test/support/harness";

import type { ViolationKind } from "./report";
import { runSimulation } from "./simulation";

// New York's clocks change on 14 March.
const SLICE = {
  seed: 1,
  homeZone: "America/New_York",
  startDate: "2027-03-01",
};

test("four weeks of edits, travel and failures break no rule", async () => {
  const report = await runSimulation({ ...SLICE, dayCount: 28 });

  expect(report.violations).toEqual([]);
  expect(Object.keys(report.eventCounts)).toEqual(
    expect.arrayContaining([
      "addSeason",
      "moveEpisode",
      "removeEpisode",
      "transferMark",
      "changeSettings",
      "changeAlertMode",
      "shiftShow",
      "changeZone",
      "setClockBack",
      "failRequest",
      "leaveUnopened",
      "deliverAlert",
      "deliverNotice",
    ]),
  );
}, 300_000);

function injectDefects({ adapters, scheduler, sqlite }: Harness) {
  adapters.clock.getTimeZone = () => "Asia/Tokyo";
  adapters.catalogue.fetchUpdates = async () => new Map();
  scheduler.cancel = async () => undefined;
  sqlite.selectRows(`CREATE TRIGGER discard_mark BEFORE INSERT ON watch_mark
    BEGIN SELECT RAISE(IGNORE); END`);
}

test("the checks report each rule that defective adapters break", async () => {
  const { violations } = await runSimulation({
    ...SLICE,
    dayCount: 5,
    injectDefects,
  });

  expect(new Set(violations.map(({ kind }) => kind))).toEqual(
    new Set<ViolationKind>([
      "missedAlert",
      "extraAlert",
      "quietHours",
      "overLimit",
      "wrongText",
      "lostMark",
      "staleShow",
    ]),
  );
}, 300_000);
