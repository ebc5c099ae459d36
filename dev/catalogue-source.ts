import { TVMAZE_API_URL } from "@/constants/links";

export type CatalogueSource = {
  kind: "live" | "sample" | "custom";
  url: string;
};

/** Reads the choice that the launcher made. */
export function readCatalogueSource(): CatalogueSource {
  return {
    kind: (process.env.EXPO_PUBLIC_CATALOGUE_KIND ??
      "live") as CatalogueSource["kind"],
    url: process.env.EXPO_PUBLIC_CATALOGUE_URL ?? TVMAZE_API_URL,
  };
}

export const SAMPLE_SEARCH_HINT = "Search for office, harbour or daily.";
