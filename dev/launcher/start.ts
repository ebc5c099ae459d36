import { TVMAZE_API_URL } from "@/constants/links";

import { chooseCatalogue } from "./choose-catalogue";
import { runExpo } from "./run-expo";

/** Fixed, because stored poster URLs contain it. */
const DEFAULT_SAMPLE_PORT = 8089;

async function startDevServer(cliArguments: string[]): Promise<number> {
  const choice = await chooseCatalogue({
    liveUrl: process.env.LIVE_CATALOGUE_URL ?? TVMAZE_API_URL,
    probeTimeoutMs: 4000,
    samplePort: Number(
      process.env.SAMPLE_CATALOGUE_PORT ?? DEFAULT_SAMPLE_PORT,
    ),
    isSampleForced: cliArguments.includes("--sample"),
    customUrl: process.env.CATALOGUE_URL,
    recordingsDirectory: process.env.SAMPLE_RECORDINGS,
  });
  console.log(`\n${choice.message}\n`);

  const expoArguments = cliArguments.filter(
    (argument) => argument !== "--sample",
  );
  // Browsers are served without --web, which ends the server where none can be opened.
  return runExpo(
    ["start", "--dev-client", "--scheme", "cuelight", ...expoArguments],
    choice,
    choice.kind !== "live",
  );
}

startDevServer(process.argv.slice(2)).then(
  process.exit,
  (error: NodeJS.ErrnoException) => {
    console.error(
      error.code === "EADDRINUSE"
        ? `${error.message}. Set SAMPLE_CATALOGUE_PORT to a free port.`
        : error,
    );
    process.exit(1);
  },
);
