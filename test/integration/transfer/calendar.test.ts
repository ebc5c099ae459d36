import ICAL from "ical.js";

import { buildEntry, buildEpisode, buildShow } from "@/test/catalogue/builders";
import {
  addDaysToNow,
  buildEntries,
  createShift,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";

function startWithEpisode(fields = {}, timeZone?: string) {
  const episode = buildEpisode(101, "2027-01-15T12:00Z", {
    name: "Slack Water",
    ...fields,
  });
  return startLibrary(
    [{ show: buildShow(1, "Harbour Lights"), episodes: [episode] }],
    { timeZone },
  );
}

async function exportText({ device, services }: Harness) {
  await services.exports.exportCalendar();
  return device.sharedFiles.pop()!.text;
}

async function exportLines(harness: Harness, prefix: RegExp) {
  return (await exportText(harness))
    .split("\r\n")
    .filter((line) => prefix.test(line));
}

function parseSummaries(text: string) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents("vevent")
    .map((event) => event.getFirstPropertyValue("summary"));
}

test("the calendar holds only the upcoming episodes", async () => {
  const { device, services } = await startLibrary([
    buildEntry(1, "Harbour Lights", [addDaysToNow(-1), addDaysToNow(1), null]),
  ]);

  expect(await services.exports.exportCalendar()).toBe(1);

  const [file] = device.sharedFiles;
  expect(file).toMatchObject({
    name: expect.stringMatching(/\.ics$/),
    mimeType: "text/calendar",
  });
  expect(parseSummaries(file.text)).toEqual([
    "Harbour Lights S01E02 · Episode 102",
  ]);
});

test("no file is shared when nothing is upcoming", async () => {
  const { device, services } = await startLibrary(buildEntries(1, [-1]));

  expect(await services.exports.exportCalendar()).toBe(0);
  expect(device.sharedFiles).toEqual([]);
});

test("event ids are distinct, and stay the same when episodes are rescheduled", async () => {
  const harness = await startLibrary(buildEntries(2, [1, 8]));
  const expectedIds = await exportLines(harness, /^UID:/);
  buildEntries(2, [3, 10]).forEach(harness.server.publishEntry);
  harness.device.now = addDaysToNow(2);
  await harness.services.refresh.refreshLibrary();

  expect(new Set(expectedIds).size).toBe(4);
  expect(await exportLines(harness, /^UID:/)).toEqual(expectedIds);
});

test("an event spans the runtime, in UTC", async () => {
  const harness = await startWithEpisode({ runtime: 50 });

  expect(await exportLines(harness, /^DT(START|END)/)).toEqual([
    "DTSTART:20270115T120000Z",
    "DTEND:20270115T125000Z",
  ]);
});

test("an episode with no announced time is all-day on its air date", async () => {
  const harness = await startWithEpisode({ airtime: "" }, "Pacific/Auckland");

  expect(await exportLines(harness, /^DT(START|END)/)).toEqual([
    "DTSTART;VALUE=DATE:20270115",
    "DTEND;VALUE=DATE:20270116",
  ]);
});

test.each([
  [
    "a shift moves a timed event",
    "12:00",
    createShift(1, 2),
    "DTSTART:20270116T140000Z",
  ],
  [
    "a shift moves an all-day event",
    "",
    createShift(1),
    "DTSTART;VALUE=DATE:20270116",
  ],
  [
    "a fixed time replaces an all-day event",
    "",
    {
      kind: "fixed",
      days: 0,
      time: "03:00",
      timeZone: "America/New_York",
    } as const,
    "DTSTART:20270115T080000Z",
  ],
])("%s", async (_, airtime, timeOverride, expectedLine) => {
  const harness = await startWithEpisode({ airtime });

  await harness.services.stars.changeShowPreferences(1, { timeOverride });

  expect(await exportLines(harness, /^DTSTART/)).toEqual([expectedLine]);
});

test("hidden spoilers are absent from the file", async () => {
  const harness = await startWithEpisode({
    summary: "<p>The keeper drowns.</p>",
  });
  await harness.services.settings.changePreferences({ hidesSpoilers: true });

  const text = await exportText(harness);

  expect(parseSummaries(text)).toEqual(["Harbour Lights S01E01"]);
  expect(text).not.toMatch(/Slack|keeper/);
});

test("catalogue text cannot add a property or an event", async () => {
  const harness = await startWithEpisode({
    name: "a;b,c\\n\r\nEND:VEVENT\rBEGIN:VEVENT\nURL:x",
  });

  expect(parseSummaries(await exportText(harness))).toEqual([
    "Harbour Lights S01E01 · a;b,c\\n END:VEVENT BEGIN:VEVENT URL:x",
  ]);
});

test.each(["x", "é", "集", "🌊"])(
  "a long title of %s folds into CRLF lines of at most 75 bytes",
  async (character) => {
    const name = character.repeat(200);

    const text = await exportText(await startWithEpisode({ name }));

    expect(text).toMatch(/^([^\r\n]+\r\n)+$/);
    expect(
      text.split("\r\n").filter((line) => Buffer.byteLength(line) > 75),
    ).toEqual([]);
    // Encoding would replace a surrogate pair that a fold had split.
    expect(parseSummaries(Buffer.from(text).toString())).toEqual([
      `Harbour Lights S01E01 · ${name}`,
    ]);
  },
);
