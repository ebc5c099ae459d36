import { buildEntry } from "@/test/catalogue/builders";
import { startHarness } from "@/test/support/start-harness";

test("starring a show schedules the alert for its next episode", async () => {
  const harness = await startHarness({
    entries: [buildEntry(1, "Harbour Lights", ["2027-01-09T01:00Z"])],
  });

  await harness.starShows(1);

  expect(harness.listPendingAlerts()).toEqual([
    "2027-01-09T00:45Z Harbour Lights S1E1 airs at 20:00",
  ]);
});
