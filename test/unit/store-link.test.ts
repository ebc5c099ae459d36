import {
  APPLE_TV_STORE,
  GOOGLE_PLAY_STORE,
  PRIME_VIDEO_STORE,
} from "@/constants/links";
import { buildStoreSearchUrl } from "@/utils";

test.each([
  ["tv.apple.com", APPLE_TV_STORE, "term"],
  ["play.google.com", GOOGLE_PLAY_STORE, "q"],
  ["www.amazon.com", PRIME_VIDEO_STORE, "k"],
])(
  "%s receives the show, season and episode as one encoded parameter",
  (host, store, parameter) => {
    const url = new URL(
      buildStoreSearchUrl(store, "Café & Co + 100% #1?", {
        season: 2,
        number: 5,
      }),
    );

    expect(url.host).toBe(host);
    expect(url.searchParams.get(parameter)).toBe(
      "Café & Co + 100% #1? season 2 episode 5",
    );
  },
);

test("a special is searched for without a number", () => {
  expect(
    buildStoreSearchUrl(APPLE_TV_STORE, "Orbit", { season: 2, number: null }),
  ).toBe("https://tv.apple.com/search?term=Orbit%20season%202%20special");
});
