export const TVMAZE_API_URL = "https://api.tvmaze.com";
export const TVMAZE_SITE_URL = "https://www.tvmaze.com";
export const TVMAZE_LICENSE_URL =
  "https://creativecommons.org/licenses/by-sa/4.0/";

/** The encoded search terms are appended to `searchUrl`. */
export type MediaStore = { name: string; searchUrl: string };

export const APPLE_TV_STORE: MediaStore = {
  name: "Apple TV",
  searchUrl: "https://tv.apple.com/search?term=",
};
export const GOOGLE_PLAY_STORE: MediaStore = {
  name: "Google Play",
  searchUrl: "https://play.google.com/store/search?c=movies&q=",
};
export const PRIME_VIDEO_STORE: MediaStore = {
  name: "Prime Video",
  searchUrl: "https://www.amazon.com/s?i=instant-video&k=",
};
