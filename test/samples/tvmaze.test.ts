import path from "node:path";

import {
  buildShow,
  type TvmazeEpisode,
  type TvmazeShow,
} from "@/test/catalogue/builders";
import { loadRecordings } from "@/test/catalogue/recordings";
import {
  listMarkedIds,
  markEpisodes,
  publishAndRefresh,
  startLibrary,
} from "@/test/integration/helpers";
import type { Harness } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";
import { describeAirTime, formatCode } from "@/utils";

const directory = process.env.SAMPLES_DIRECTORY;
if (!directory) throw new Error("SAMPLES_DIRECTORY is not set");
const { entries, responses } = loadRecordings(path.join(directory, "tvmaze"));

function listRecordingNames(pattern: RegExp) {
  return [...responses.keys()].filter((name) => pattern.test(name));
}

/** The show of an `episodes-ID` or `show-ID-embed-episodes` recording, with that list. */
function getEntry(name: string) {
  const body = responses.get(name);
  const showId = Number(name.match(/\d+/));
  const { show } = entries.find((entry) => entry.show.id === showId)!;
  return {
    show,
    episodes: (body._embedded?.episodes ?? body) as TvmazeEpisode[],
  };
}

function getExpectedShow(show: TvmazeShow) {
  return {
    id: show.id,
    name: show.name,
    status: show.status.replace(/ /g, ""),
    network: (show.network ?? show.webChannel)?.name ?? null,
    premiereYear: show.premiered
      ? new Date(show.premiered).getUTCFullYear()
      : null,
  };
}

/** A client of a server that responds to the request `servedName` with the recording `name`. */
async function startClient(name: string, servedName: string) {
  const { adapters } = await startHarness({
    responses: new Map([[servedName, responses.get(name)]]),
  });
  return adapters.catalogue;
}

function listFireTimes({ scheduler }: Harness, episodeId: number) {
  const { pendingAlerts } = scheduler.store.getState();
  return pendingAlerts
    .filter((alert) => alert.episodeId === episodeId)
    .map(({ fireAt }) => fireAt);
}

test.each(listRecordingNames(/^search-/))(
  "%s gives every result, in order",
  async (name) => {
    const catalogue = await startClient(name, "search-query");

    expect(await catalogue.searchShows("query", "interactive")).toMatchObject(
      responses
        .get(name)
        .map(({ show }: TvmazeEpisode) => getExpectedShow(show)),
    );
  },
);

test.each(listRecordingNames(/^show-/))("%s is read", async (name) => {
  const show = responses.get(name);
  const { adapters } = await startHarness({
    entries: [{ show, episodes: [] }],
  });

  expect(
    await adapters.catalogue.fetchShow(show.id, "interactive"),
  ).toMatchObject(getExpectedShow(show));
});

test.each(listRecordingNames(/episodes/))(
  "%s is stored with every episode",
  async (name) => {
    const entry = getEntry(name);
    const expectedRows = entry.episodes
      .map(({ id, season, number, name: title, airstamp, airtime }) => ({
        id,
        season,
        number,
        title,
        airstamp: airstamp && Date.parse(airstamp),
        isTimeAnnounced: Number(airtime !== ""),
      }))
      .sort((left, right) => left.id - right.id);

    const { sqlite } = await startLibrary([entry]);

    expect(
      sqlite.selectRows(
        "SELECT id, season, number, title, airstamp, isTimeAnnounced FROM episode ORDER BY id",
      ),
    ).toEqual(expectedRows);
  },
);

test.each(listRecordingNames(/^schedule-[A-Z]/))(
  "%s gives every show with its weight",
  async (name) => {
    const catalogue = await startClient(name, "schedule-US-2027-01-08");

    expect(
      await catalogue.fetchBroadcastSchedule("2027-01-08", "US"),
    ).toMatchObject(
      responses.get(name).map(({ show }: TvmazeEpisode) => ({
        show: getExpectedShow(show),
        weight: show.weight,
      })),
    );
  },
);

test.each(listRecordingNames(/^schedule-web/))(
  "%s gives the global and the local streamers",
  async (name) => {
    const catalogue = await startClient(name, "schedule-web-2027-01-08");
    const expected = (responses.get(name) as TvmazeEpisode[])
      .map(({ _embedded }) => _embedded.show)
      .filter(({ webChannel }) => (webChannel?.country?.code ?? "US") === "US")
      .map((show) => ({ show: getExpectedShow(show), weight: show.weight }));

    expect(expected).not.toEqual([]);
    expect(
      await catalogue.fetchStreamingSchedule("2027-01-08", "US"),
    ).toMatchObject(expected);
  },
);

test("show 42189 lists S08E33 at Wed 19 Aug 20:00 in New York, with an alert at 19:45", async () => {
  const harness = await startLibrary([getEntry("episodes-42189")], {
    now: "2026-08-17T12:00-04:00",
  });

  const [next] = await harness.services.library.listUpcoming(1);

  expect(formatCode(next)).toBe("S08E33");
  expect(
    describeAirTime(next, { ...harness.device, uses12HourClock: false }),
  ).toBe("Wed 19 Aug 20:00");
  expect(listFireTimes(harness, next.id)).toEqual([
    Date.parse("2026-08-19T19:45-04:00"),
  ]);
});

test("an episode that moves by a day has its one alert moved by a day", async () => {
  const harness = await startLibrary([getEntry("episodes-42189.earlier")], {
    now: "2026-08-10T12:00-04:00",
  });
  expect(listFireTimes(harness, 3681633)).toEqual([
    Date.parse("2026-09-22T19:45-04:00"),
  ]);

  await publishAndRefresh(harness, getEntry("episodes-42189"));

  expect(listFireTimes(harness, 3681633)).toEqual([
    Date.parse("2026-09-23T19:45-04:00"),
  ]);
});

test("the recorded re-creation of an episode keeps its mark", async () => {
  const [earlier, later] = [
    "schedule-web-2024-01-02.earlier",
    "schedule-web-2024-01-02",
  ].map((name) => ({
    show: buildShow(55016, "Show 55016"),
    episodes: responses
      .get(name)
      .filter(({ _embedded }: TvmazeEpisode) => _embedded.show.id === 55016),
  }));
  const harness = await startLibrary([earlier]);
  await markEpisodes(harness, 2792872);

  await publishAndRefresh(harness, later);

  expect(listMarkedIds(harness)).toEqual([3125477]);
});
