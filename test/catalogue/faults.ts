import type { ServerResponse } from "node:http";

/** The ways in which the catalogue can answer wrongly. */
export const FAULTS = {
  rateLimit: (response: ServerResponse) => response.writeHead(429).end("{}"),
  serverError: (response: ServerResponse) => response.writeHead(500).end("{}"),
  timeout: () => undefined,
  connectionReset: (response: ServerResponse) => response.destroy(),
  truncatedBody(response: ServerResponse, body: string) {
    response.writeHead(200, { "Content-Length": Buffer.byteLength(body) });
    response.write(body.slice(0, body.length / 2), () => response.destroy());
  },
  loginPage: (response: ServerResponse) =>
    response
      .writeHead(200, { "Content-Type": "text/html" })
      .end("<html><body>Sign in to Hotel Wi-Fi</body></html>"),
  wrongShape: (response: ServerResponse) =>
    response.writeHead(200).end('[{"id":"one"}]'),
};

export type Fault = keyof typeof FAULTS;
