import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { CatalogueEntry } from "./builders";

type Recordings = {
  entries: CatalogueEntry[];
  /** Whole response bodies by file name without ".json", such as "search-office". */
  responses: Map<string, any>;
};

/** Loads a directory of recorded responses: show-ID, episodes-ID, search-QUERY and schedule-REGION-DATE. */
export function loadRecordings(directory: string): Recordings {
  if (!existsSync(directory))
    throw new Error(`Recordings directory ${directory} does not exist`);
  const fileNames = readdirSync(directory).filter((name) =>
    name.endsWith(".json"),
  );
  const responses = new Map<string, any>(
    fileNames.map((name) => [
      path.basename(name, ".json"),
      JSON.parse(readFileSync(path.join(directory, name), "utf8")),
    ]),
  );
  const entries = [...responses]
    .filter(([name]) => name.startsWith("show-"))
    .map(([, { _embedded, ...show }]) => ({
      show,
      episodes:
        responses.get(`episodes-${show.id}`) ?? _embedded?.episodes ?? [],
    }));
  return { entries, responses };
}
