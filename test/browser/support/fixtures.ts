import { expect, test as baseTest } from "@playwright/test";

import { buildEntry, buildEpisode, buildShow } from "@/test/catalogue/builders";
import { startPreviewServer } from "@/test/support/preview";

import { type AppDriver, createAppDriver } from "./app-driver";

export { expect };

/** Friday 8 January, noon in New York. */
const NOW = Date.parse("2027-01-08T17:00:00Z");

export const NIGHT_OFFICE_ALERT =
  "2027-01-09T00:45:00.000Z The Night Office S2E3 airs at 20:00";

function createEntries() {
  return [
    {
      show: buildShow(1, "The Night Office", {
        summary: "<p>Calls &amp; <b>callers</b>.</p>",
      }),
      episodes: [
        buildEpisode(101, "2026-03-03T01:00Z", {
          season: 1,
          number: 1,
          name: "Pilot",
        }),
        buildEpisode(102, "2026-03-10T00:00Z", {
          season: 1,
          number: 2,
          name: "Open House",
        }),
        buildEpisode(103, "2027-01-04T01:00Z", {
          season: 2,
          number: 1,
          name: "New Hires",
        }),
        buildEpisode(104, "2027-01-06T01:00Z", {
          season: 2,
          number: 2,
          name: "Overtime",
        }),
        buildEpisode(105, "2027-01-09T01:00Z", {
          season: 2,
          number: 3,
          name: "Last Orders",
          airdate: "2027-01-08",
          summary: "<p>The caller is her sister.</p>",
        }),
      ],
    },
    buildEntry(2, "Harbour Lights", ["2027-01-13T01:00Z"]),
    buildEntry(3, "Quiet Street", ["2026-05-01T00:00Z", null], {
      status: "To Be Determined",
      image: null,
    }),
    buildEntry(4, "After Midnight Radio", ["2027-01-10T07:00Z"]),
    {
      show: buildShow(5, "Paper Moons", {
        network: null,
        webChannel: { name: "Streamline", country: null },
      }),
      episodes: [
        buildEpisode(501, "2027-01-15T12:00Z", { airtime: "" }),
        buildEpisode(502, "2027-01-20T17:00Z", { number: null }),
      ],
    },
    ...["One", "Two", "Three", "Four", "Five", "Six", "Seven"].map(
      (name, index) =>
        buildEntry(11 + index, `Studio ${name}`, ["2027-02-01T01:00Z"]),
    ),
    buildEntry(
      20,
      "The Extraordinarily Long Inquiry into the Disappearance of the Municipal Bandstand",
      ["2027-01-07T01:00Z", "2027-01-09T02:00Z"],
    ),
  ];
}

export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, runTest) {
    const server = await startPreviewServer({
      entries: createEntries(),
      getNow: () => NOW,
    });
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.clock.install({ time: NOW });

    await runTest(createAppDriver(page, server));

    await server.close();
    expect(pageErrors).toEqual([]);
  },
});
