import { buildEntry } from "@/test/catalogue/builders";

// The harness starts at Fri 8 Jan 2027 12:00 in New York. Times in comments are local.

/** S01E01 aired on Tue 5 Jan 20:00, and S01E02 airs today at 20:00. */
export const HARBOUR_LIGHTS = buildEntry(1, "Harbour Lights", [
  "2027-01-06T01:00Z",
  "2027-01-09T01:00Z",
]);

/** S01E01 airs on Sat 9 Jan 02:00, inside the default quiet hours. */
export const NIGHT_OFFICE = buildEntry(2, "Night Office", [
  "2027-01-09T07:00Z",
]);

/** Three episodes aired in 2026, and the fourth has no date. */
export const OLD_ROADS = buildEntry(3, "Old Roads", [
  "2026-03-01T01:00Z",
  "2026-03-08T01:00Z",
  "2026-03-15T01:00Z",
  null,
]);
