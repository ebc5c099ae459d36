import dayjs from "dayjs";
import timezonePlugin from "dayjs/plugin/timezone";
import * as fc from "fast-check";

import { MINUTE_MS } from "@/constants/durations";
import { getWallClock, resolveWallTime } from "@/utils";

dayjs.extend(timezonePlugin);

test("zone offsets agree with the dayjs timezone plugin", () => {
  const property = fc.property(
    fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
    fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2035, 0) }),
    (timeZone, instant) => {
      const offsetMs = getWallClock(instant, timeZone).valueOf() - instant;

      expect(offsetMs / MINUTE_MS).toBeCloseTo(
        dayjs(instant).tz(timeZone).utcOffset(),
      );
    },
  );

  fc.assert(property, { seed: 2027, numRuns: 500 });
});

test.each([
  [
    "a skipped time keeps the earlier offset",
    "2027-03-28",
    "2027-03-28T01:30Z",
  ],
  [
    "a repeated time gives its first occurrence",
    "2027-10-31",
    "2027-10-31T00:30Z",
  ],
])("%s", (_, date, expected) => {
  expect(resolveWallTime(date, "02:30", "Europe/Berlin")).toBe(
    Date.parse(expected),
  );
});
