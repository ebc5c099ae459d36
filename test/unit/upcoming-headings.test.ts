import type { DatedEpisode, TimeContext } from "@/model";
import { describeAirTime, groupByListedDay } from "@/utils";

import { createContext, createEpisode } from "./label-fixtures";

const UNANNOUNCED_EPISODE = createEpisode("2027-01-15T12:00Z", "2027-01-15");

/** Each section as its heading followed by its rows. */
function formatSections(context: TimeContext, ...episodes: DatedEpisode[]) {
  return groupByListedDay(episodes, context).map(({ title, items }) => [
    title,
    ...items.map((episode) => describeAirTime(episode, context)),
  ]);
}

test("the heading and the row agree on the local day", () => {
  const context = createContext("2024-11-20T12:00Z", "Europe/Berlin");

  expect(formatSections(context, createEpisode("2024-11-25T02:00Z"))).toEqual([
    ["Mon 25 Nov", "Mon 25 Nov 03:00"],
  ]);
});

test("Tomorrow is the next calendar date when that day has 23 hours", () => {
  const context = createContext("2027-03-27T22:30Z", "Europe/Berlin");
  const episodes = [
    "2027-03-27T22:59Z",
    "2027-03-27T23:00Z",
    "2027-03-28T21:59Z",
    "2027-03-28T22:00Z",
  ].map((airsAt) => createEpisode(airsAt));

  expect(formatSections(context, ...episodes)).toEqual([
    ["Today", "Sat 27 Mar 23:59"],
    ["Tomorrow", "Sun 28 Mar 00:00", "Sun 28 Mar 23:59"],
    ["Mon 29 Mar", "Mon 29 Mar 00:00"],
  ]);
});

describe("an episode with no announced time", () => {
  const context = createContext("2027-01-08T00:00Z", "Pacific/Auckland");

  test("is listed under its air date, with no clock time", () => {
    expect(formatSections(context, UNANNOUNCED_EPISODE)).toEqual([
      ["Fri 15 Jan", "Fri 15 Jan · time not announced"],
    ]);
  });

  test("precedes a later date's episode that airs before its placeholder", () => {
    const sections = formatSections(
      context,
      createEpisode("2027-01-15T11:30Z"),
      UNANNOUNCED_EPISODE,
    );

    expect(sections.map(([heading]) => heading)).toEqual([
      "Fri 15 Jan",
      "Sat 16 Jan",
    ]);
  });

  test("is never listed before Today", () => {
    const [[heading]] = formatSections(
      createContext("2027-01-15T11:30Z", "Pacific/Auckland"),
      UNANNOUNCED_EPISODE,
    );

    expect(heading).toBe("Today");
  });
});
