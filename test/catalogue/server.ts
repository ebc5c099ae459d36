import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { URL } from "node:url";

import type { CatalogueEntry } from "./builders";
import { type Fault, FAULTS } from "./faults";
import { drawPoster } from "./poster";
import { routeRequest } from "./routes";

type ServerOptions = {
  entries?: CatalogueEntry[];
  responses?: Map<string, any>;
  getNow?: () => number;
  port?: number;
  /** Serves every path outside `basePath`, so that a web build can share the origin. */
  site?: { basePath: string; handleRequest: RequestListener };
};

export type CatalogueServer = {
  origin: string;
  url: string;
  entries: Map<number, CatalogueEntry>;
  /** The path and query of each API request received. */
  requests: string[];
  lastUserAgent?: string;
  /** Runs before each answer is sent. It may delay the answer, or replace it with a fault. */
  interceptRequest: (request: string) => Fault | void | Promise<Fault | void>;
  /** Adds or replaces a show, and stamps it as updated now. */
  publishEntry(entry: CatalogueEntry): void;
  close(): Promise<void>;
};

/** Starts a catalogue on loopback that answers in TVmaze's shapes. */
export async function startCatalogueServer({
  entries = [],
  responses = new Map(),
  getNow = Date.now,
  port = 0,
  site,
}: ServerOptions = {}): Promise<CatalogueServer> {
  const basePath = site?.basePath ?? "";
  const data = {
    entries: new Map(entries.map((entry) => [entry.show.id, entry])),
    responses,
    getNow,
  };

  // Recorded image URLs name the live host, which no test may contact.
  function replaceImage(this: { id: number }, key: string, value: unknown) {
    return key === "image" && value
      ? { medium: `${catalogue.url}/posters/${this.id}.svg` }
      : value;
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    if (site && !request.url!.startsWith(basePath))
      return site.handleRequest(request, response);
    const { pathname, search, searchParams } = new URL(
      request.url!.slice(basePath.length),
      catalogue.origin,
    );
    response.setHeader("Access-Control-Allow-Origin", "*");

    const posterId = pathname.match(/^\/posters\/(\d+)\.svg$/)?.[1];
    if (posterId) {
      response.writeHead(200, {
        "Content-Type": "image/svg+xml",
        "Cache-Control": "max-age=86400",
      });
      return response.end(drawPoster(Number(posterId)));
    }

    catalogue.requests.push(pathname + search);
    catalogue.lastUserAgent = request.headers["user-agent"];
    const { status, body, location } = routeRequest(
      data,
      pathname,
      Object.fromEntries(searchParams),
    );
    const text = JSON.stringify(body, replaceImage);
    const fault = await catalogue.interceptRequest(pathname + search);
    response.setHeader("Content-Type", "application/json; charset=UTF-8");
    response.setHeader("Cache-Control", "no-store");
    if (fault) return FAULTS[fault](response, text);
    if (location) response.setHeader("Location", catalogue.url + location);
    response.writeHead(status).end(text);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) =>
      response.writeHead(400).end(String(error)),
    );
  }).listen(port, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const catalogue: CatalogueServer = {
    origin,
    url: origin + basePath,
    entries: data.entries,
    requests: [],
    interceptRequest: () => undefined,
    publishEntry({ show, episodes }) {
      data.entries.set(show.id, {
        show: { ...show, updated: Math.floor(getNow() / 1000) },
        episodes,
      });
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
  return catalogue;
}
