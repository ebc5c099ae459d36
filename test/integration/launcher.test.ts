import { getStorageNamespace } from "@/dev/launcher/storage-namespace";
import {
  type CatalogueRequest,
  chooseCatalogue,
} from "@/dev/launcher/choose-catalogue";
import { buildEntry } from "@/test/catalogue/builders";
import {
  type CatalogueServer,
  startCatalogueServer,
} from "@/test/catalogue/server";

let liveServer: CatalogueServer;
let sampleServer: CatalogueServer | undefined;

beforeEach(async () => {
  liveServer = await startCatalogueServer({
    entries: [buildEntry(1, "Harbour Lights", [])],
  });
  sampleServer = undefined;
});

afterEach(() => Promise.all([liveServer.close(), sampleServer?.close()]));

async function runLauncherChoice(overrides: Partial<CatalogueRequest> = {}) {
  const choice = await chooseCatalogue({
    liveUrl: liveServer.url,
    probeTimeoutMs: 20_000,
    samplePort: 0,
    isSampleForced: false,
    ...overrides,
  });
  sampleServer = choice.server;
  return choice;
}

test("uses the live catalogue when it responds", async () => {
  expect(await runLauncherChoice()).toMatchObject({
    kind: "live",
    url: liveServer.url,
  });
});

test.each(["connectionReset", "serverError", "timeout", "loginPage"] as const)(
  "falls back to the sample catalogue on %s, and says so",
  async (fault) => {
    liveServer.interceptRequest = () => fault;

    const choice = await runLauncherChoice({ probeTimeoutMs: 300 });

    expect(choice).toMatchObject({
      kind: "sample",
      message: expect.stringMatching(
        /cannot be reached.*sample catalogue.*office/,
      ),
    });
  },
);

test("a forced sample catalogue never contacts the live one", async () => {
  await runLauncherChoice({ isSampleForced: true });

  expect(liveServer.requests).toEqual([]);
});

test('in the sample catalogue, "office" finds a running show with a future episode', async () => {
  const { url } = await runLauncherChoice({ isSampleForced: true });

  const [{ show }] = await (await fetch(`${url}/search/shows?q=office`)).json();
  const episodes = await (
    await fetch(`${url}/shows/${show.id}/episodes`)
  ).json();

  expect(show.status).toBe("Running");
  expect(Date.parse(episodes.at(-1).airstamp)).toBeGreaterThan(Date.now());
});

test("a custom URL is used as given", async () => {
  const customUrl = `${liveServer.url}/mirror`;

  expect(await runLauncherChoice({ customUrl })).toMatchObject({
    kind: "custom",
    url: customUrl,
  });
});

test("no two catalogues share storage", () => {
  const namespaces = [
    getStorageNamespace({ kind: "live", url: "http://127.0.0.1:1" }),
    getStorageNamespace({ kind: "sample", url: "http://127.0.0.1:1" }),
    getStorageNamespace({
      kind: "custom",
      url: "http://127.0.0.1:1/a/very/long/path/to/the/first/catalogue",
    }),
    getStorageNamespace({
      kind: "custom",
      url: "http://127.0.0.1:1/a/very/long/path/to/the/second/catalogue",
    }),
  ];

  expect(new Set(namespaces).size).toBe(4);
});
