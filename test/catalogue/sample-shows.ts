import dayjs from "dayjs";

import {
  buildEpisode,
  buildNetwork,
  buildShow,
  type CatalogueEntry,
  type TvmazeEpisode,
} from "./builders";

type Definition = {
  name: string;
  summary: string;
  network?: string;
  streamer?: string;
  status?: string;
  /** The number of episodes in each season. */
  seasons: number[];
  /** The day of the last season's first episode, relative to today. */
  startDay: number;
  /** 7 is weekly, 1 is daily and 0 is a season drop. */
  intervalDays?: number;
  /** The machine's local time. Empty when the time is not announced. */
  time?: string;
  runtime?: number;
  specialDays?: number[];
  undatedCount?: number;
  hasPoster?: boolean;
};

// prettier-ignore
const DEFINITIONS: Definition[] = [
  { name: "The Night Office", summary: "The overnight shift of a city help line answers the calls that nobody takes by day.", seasons: [10, 8], startDay: -26, time: "20:00" },
  { name: "Harbour Lights", summary: "Three generations run the last pilot boat on a silting coast.", network: "North One", seasons: [12, 12, 12, 13], startDay: -70, time: "22:00", runtime: 50 },
  { name: "Field Notes", summary: "One square mile of marsh, filmed for a year.", network: "North Two", seasons: [8, 8, 8, 6], startDay: -3, runtime: 58 },
  { name: "Second Helping", summary: "Cooks who went out in round one get another go.", network: "Cable Arts", seasons: [10, 10, 10], startDay: -38, time: "21:30", runtime: 50 },
  { name: "Paper Moons", summary: "A forger of star charts is hired to find a real planet.", streamer: "Streamline", seasons: [6], startDay: 1, time: "" },
  { name: "Low Orbit", summary: "A repair crew keeps an ageing space station just barely aloft.", status: "Ended", seasons: [10, 10, 10], startDay: -900 },
  { name: "Quiet Street", summary: "Nothing happens on Alder Close, and its residents mean to keep it so.", status: "To Be Determined", network: "North One", seasons: [8], startDay: -300, runtime: 28 },
  { name: "Office Hours", summary: "A lecturer's door is open from two to four.", streamer: "Streamline", status: "Ended", seasons: [8, 8], startDay: -2000, intervalDays: 0, time: "", runtime: 24 },
  { name: "The Foreign Office", summary: "The smallest embassy in the world gets its first crisis.", network: "North One", seasons: [6, 6, 6], startDay: 12 },
  { name: "Box Office", summary: "Two critics, one armrest.", network: "Cable Arts", seasons: [20, 20], startDay: -44, time: "19:00", runtime: 30 },
  { name: "Post Office Tales", summary: "Every undelivered letter has a story.", network: "North Two", status: "Ended", seasons: [13], startDay: -6500 },
  { name: "The Daily Brief", summary: "The news of the day, before bed.", seasons: [250, 250, 60], startDay: -45, intervalDays: 1, time: "22:30", runtime: 22 },
  { name: "Glass Harvest", summary: "A greenhouse town &amp; its one cracked pane.", streamer: "Streamline", seasons: [8, 10], startDay: 5, intervalDays: 0, time: "09:00", runtime: 48 },
  { name: "Salt Road", summary: "A caravan crosses the flats with a passenger who is not on the list.", streamer: "Lantern+", seasons: [8], startDay: -2, intervalDays: 0, time: "", runtime: 55 },
  { name: "After Midnight Radio", summary: "A phone-in for people who cannot sleep.", seasons: [12], startDay: -18, time: "02:00", runtime: 60 },
  { name: "Winter Parish", summary: "A village mystery, with a special every year.", network: "North One", seasons: [6, 6], startDay: -120, specialDays: [-380, -4, 20], runtime: 90 },
  { name: "Untitled Lighthouse Project", summary: "Announced, cast, and not yet filmed.", streamer: "Lantern+", status: "In Development", seasons: [], startDay: 0, hasPoster: false },
  { name: "Northbound", summary: "A night train, its crew and its regulars.", seasons: [8], startDay: -200, undatedCount: 3 },
  { name: "Café Étoile", summary: "Un café, deux sœurs, aucune recette.", network: "Canal Sept", seasons: [10, 10], startDay: -15, time: "20:45", runtime: 26 },
  { name: "深夜の図書館", summary: "A library that opens only after the last train.", network: "Minato TV", seasons: [24], startDay: -60, time: "23:30", runtime: 24 },
  { name: "The Extraordinarily Long Inquiry into the Disappearance of the Municipal Bandstand", summary: "Session four hundred opens with a point of order.", network: "Cable Arts", seasons: [9], startDay: -8, time: "18:00" },
  { name: "Penny Lane Market", summary: "The street, its stalls and their feuds, every day.", network: "North Two", seasons: Array(12).fill(250), startDay: -240, intervalDays: 1, time: "19:30", runtime: 25 },
  { name: "Cold Open", summary: "A sketch show's writers have until Saturday.", seasons: [18, 18], startDay: -29, time: "23:30", runtime: 65 },
  { name: "Deep Time", summary: "Four billion years in six evenings.", network: "North Two", status: "Ended", seasons: [6], startDay: -36, runtime: 59 },
  { name: "Iron Orchard", summary: "Heirs to a scrapyard find something growing in it.", streamer: "Lantern+", seasons: [8, 8], startDay: -11, time: "" },
  { name: "Juniper & Vale", summary: "Two detectives who agree on nothing but lunch.", seasons: [22, 22, 22], startDay: -100 },
  { name: "Kite Season", summary: "A summer on a windy island.", network: "North One", seasons: [6], startDay: 380, time: "20:00" },
  { name: "Mapmakers", summary: "Surveyors race to chart a coast that keeps moving.", streamer: "Streamline", status: "To Be Determined", seasons: [10, 10], startDay: -150, intervalDays: 0, time: "" },
  { name: "Overtime", summary: "A failing hockey club and its accountant.", seasons: [10], startDay: -20, time: "21:30", runtime: 30 },
  { name: "Small Hours Hospital", summary: "One ward, one night, in real time.", network: "North One", seasons: [15, 15], startDay: -1 },
];

// prettier-ignore
const TITLES = [
  "New Hires", "Overtime", "The Audit", "Fire Drill", "Last Orders", "Slack Water", "First Frost", "Arrival",
  "Loose Ends", "The Long Way Round", "Open House", "Small Print", "High Tide", "Second Thoughts", "Homecoming", "The Visitor", "Lights Out",
];

function buildEpisodes(
  showId: number,
  definition: Definition,
  now: number,
): TvmazeEpisode[] {
  const {
    seasons,
    startDay,
    intervalDays = 7,
    time = "21:00",
    runtime = 42,
    specialDays = [],
    undatedCount = 0,
  } = definition;
  const episodes: TvmazeEpisode[] = [];

  function addEpisode(
    season: number,
    number: number | null,
    day: number | null,
  ) {
    const airdate =
      day === null ? "" : dayjs(now).add(day, "day").format("YYYY-MM-DD");
    // With no announced time, TVmaze sends noon UTC as a placeholder.
    const airsAt =
      day === null
        ? null
        : dayjs(time ? `${airdate}T${time}` : `${airdate}T12:00Z`).valueOf();
    const name =
      number === null
        ? "Midwinter Special"
        : TITLES[
            (number -
              1 +
              5 * (showId - 1) +
              8 * (seasons.length + 17 - season)) %
              TITLES.length
          ];
    const summary =
      "<p>A power cut leaves everyone with <i>one</i> working phone and a caller who will not give her name.</p>";
    episodes.push(
      buildEpisode(showId * 10_000 + episodes.length + 1, airsAt, {
        name,
        season,
        number,
        airdate,
        airtime: time,
        runtime,
        summary,
      }),
    );
  }

  seasons.forEach((episodeCount, seasonIndex) => {
    const seasonStartDay = startDay - 364 * (seasons.length - 1 - seasonIndex);
    for (let index = 0; index < episodeCount; index++) {
      addEpisode(
        seasonIndex + 1,
        index + 1,
        seasonStartDay + index * intervalDays,
      );
    }
  });
  for (let number = 1; number <= undatedCount; number++)
    addEpisode(seasons.length + 1, number, null);
  for (const day of specialDays)
    addEpisode(day < startDay ? 1 : seasons.length, null, day);
  return episodes;
}

/** Thirty invented shows, dated relative to `now`. */
export function createSampleEntries(now: number): CatalogueEntry[] {
  return DEFINITIONS.map((definition, index) => {
    const {
      name,
      summary,
      network = "Channel Nine",
      streamer,
      status = "Running",
      hasPoster = true,
    } = definition;
    const episodes = buildEpisodes(index + 1, definition, now);
    const show = buildShow(index + 1, name, {
      status,
      premiered: episodes[0]?.airdate ?? null,
      weight: 100 - index,
      network: streamer ? null : buildNetwork(network),
      webChannel: streamer ? { id: 2, name: streamer, country: null } : null,
      image: hasPoster ? {} : null,
      summary: `<p>${summary}</p>`,
      updated: Math.floor(now / 1000),
    });
    return { show, episodes };
  });
}
