import { TVMAZE_API_URL } from "@/constants/links";

import type { CatalogueSource } from "../catalogue-source";
import { runExpo } from "./run-expo";

const customUrl = process.env.CATALOGUE_URL;
const source: CatalogueSource = customUrl
  ? { kind: "custom", url: customUrl }
  : { kind: "live", url: TVMAZE_API_URL };

void runExpo(
  ["export", "--platform", "web", ...process.argv.slice(2)],
  source,
  true,
).then(process.exit);
