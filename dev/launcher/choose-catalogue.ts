import { loadRecordings } from "@/test/catalogue/recordings";
import { createSampleEntries } from "@/test/catalogue/sample-shows";
import {
  type CatalogueServer,
  startCatalogueServer,
} from "@/test/catalogue/server";

import { type CatalogueSource, SAMPLE_SEARCH_HINT } from "../catalogue-source";

export type CatalogueRequest = {
  liveUrl: string;
  probeTimeoutMs: number;
  samplePort: number;
  isSampleForced: boolean;
  customUrl?: string;
  /** Replaces the invented shows of the sample catalogue. */
  recordingsDirectory?: string;
};

type CatalogueChoice = CatalogueSource & {
  message: string;
  server?: CatalogueServer;
};

/** Checks the body too, because a captive portal also answers with status 200. */
async function isCatalogueReachable(
  url: string,
  timeoutMs: number,
): Promise<boolean> {
  try {
    const response = await fetch(`${url}/shows/1`, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    return response.status === 429 || (await response.json()).id === 1;
  } catch {
    return false;
  }
}

async function startSampleCatalogue(
  { samplePort, recordingsDirectory }: CatalogueRequest,
  reason: string,
): Promise<CatalogueChoice> {
  const data = recordingsDirectory
    ? loadRecordings(recordingsDirectory)
    : { entries: createSampleEntries(Date.now()) };
  const server = await startCatalogueServer({ ...data, port: samplePort });
  const message = `${reason}Using the sample catalogue at ${server.url}. ${SAMPLE_SEARCH_HINT}`;
  return { kind: "sample", url: server.url, message, server };
}

export async function chooseCatalogue(
  request: CatalogueRequest,
): Promise<CatalogueChoice> {
  const { customUrl, liveUrl } = request;
  if (request.isSampleForced) return startSampleCatalogue(request, "");
  if (customUrl)
    return {
      kind: "custom",
      url: customUrl,
      message: `Using the catalogue at ${customUrl}.`,
    };
  if (await isCatalogueReachable(liveUrl, request.probeTimeoutMs)) {
    return { kind: "live", url: liveUrl, message: "Using live TVmaze." };
  }
  return startSampleCatalogue(request, "TVmaze cannot be reached. ");
}
