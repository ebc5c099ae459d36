// One invented export per format. Each holds "Harbour Café" and, where the
// format can say so, its episode 1x2 watched at WATCHED_AT.

export const WATCHED_AT = Date.UTC(2024, 10, 23, 20, 15);
const ISO_DATE = "2024-11-23T20:15:00.000Z";

export const CSV_EXPORTS = {
  trackingV2: [
    "key,s_id,series_name,s_no,ep_no,created_at,is_followed",
    "tracking-stats,,,,,2020-01-01 00:00:00,",
    "user-series-a,910001,Harbour Café (2018),,,2020-01-01 00:00:00,true",
    "rewatch-episode-b,910001,Harbour Café (2018),1,2,2025-03-01 10:00:00,",
    "watch-episode-c,910001,Harbour Café (2018),1,2,2024-11-23 20:15:00,",
  ],
  trackingV1: [
    "type,entity_type,series_id,series_name,season_number,episode_number,watch_date",
    "follow,show,910001,Harbour Café (2018),,,",
    `watch,episode,910001,Harbour Café (2018),1,2,${WATCHED_AT / 1000}`,
  ],
  followedShows: [
    "tv_show_id,tv_show_name,archived",
    "910001,Harbour Café (2018),1",
  ],
  showData: [
    "tv_show_id,tv_show_name,is_followed,is_favorited",
    "910001,Harbour Café (2018),1,0",
    "910002,Unfollowed Show,0,0",
  ],
  seenEpisodes: [
    "tv_show_name,episode_season_number,episode_number,updated_at",
    "Harbour Café (2018),1,2,2024-11-23 20:15:00",
  ],
  outSeries: [
    "uuid,tvdb_id,imdb_id,title,status",
    "a,910001,tt9100010,Harbour Café (2018),stopped",
  ],
  outEpisodes: [
    "series_tvdb_id,series_imdb_id,title,season,episode,tvdb_id,is_watched,watched_at",
    "910001,tt9100010,Harbour Café (2018),1,2,52,true,2024-11-23 20:15:00",
    "910001,tt9100010,Harbour Café (2018),1,3,53,false,",
  ],
  liberatorActivity: [
    "imdb_id,tvdb_id,type,title,season,episode,is_watched,watched_at,status",
    `-1,52,episode,Harbour Café (2018),1,2,true,${ISO_DATE},`,
    "tt9100010,910001,show,Harbour Café (2018),,,,,continuing",
  ],
  imdb: [
    "Position,Const,Title,Title Type,Year",
    "1,tt9100010,Harbour Café,TV Mini Series,2018",
  ],
};

export const TRAKT_SHOW = {
  title: "Harbour Café",
  year: 2018,
  ids: { trakt: 71, tvdb: 910001, imdb: "tt9100010", plex: { guid: "a" } },
};

export const JSON_EXPORTS = {
  tvTimeShows: [
    {
      id: { tvdb: 910001, imdb: "tt9100010" },
      title: "Harbour Café (2018)",
      seasons: [
        {
          number: 1,
          episodes: [
            { number: 2, is_watched: true, watched_at: ISO_DATE },
            { number: 3, is_watched: false, watched_at: null },
          ],
        },
      ],
    },
  ],
  traktHistory: [
    {
      watched_at: ISO_DATE,
      type: "episode",
      episode: { season: 1, number: 2 },
      show: TRAKT_SHOW,
    },
  ],
  traktWatchedShows: [
    {
      plays: 1,
      show: TRAKT_SHOW,
      seasons: [
        { number: 1, episodes: [{ number: 2, last_watched_at: ISO_DATE }] },
      ],
    },
  ],
  traktWatchlist: [
    {
      listed_at: ISO_DATE,
      type: "episode",
      episode: { season: 1, number: 3 },
      show: TRAKT_SHOW,
    },
  ],
  seriesGuide: [
    {
      tmdb_id: 81,
      tvdb_id: 910001,
      imdb_id: "tt9100010",
      title: "Harbour Café",
      first_aired: "2018-05-06T19:00:00Z",
      seasons: [
        {
          season: 1,
          episodes: [
            { episode: 2, watched: true },
            { episode: 3, watched: false, skipped: true },
          ],
        },
      ],
    },
  ],
  showly: {
    version: 2,
    platform: "android",
    shows: {
      cH: [{ id: 71, tmId: 81, t: "Harbour Café" }],
      pEp: [{ sId: 71, stmId: 52, sN: 1, eN: 2, a: ISO_DATE }],
    },
  },
};
