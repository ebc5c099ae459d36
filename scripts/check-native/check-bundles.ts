import { statSync } from "node:fs";
import path from "node:path";

import { checkEqual } from "./check-equal";
import {
  PLATFORMS,
  readProjectFile,
  runExpoBinary,
  type Platform,
} from "./scratch-project";

type PlatformMetadata = {
  bundle: string;
  assets: { path: string; ext: string }[];
};

const FONT_EXTENSIONS = ["otf", "ttf"];

function formatTotalSize(outputDirectory: string, filePaths: string[]): string {
  const byteCount = [...new Set(filePaths)].reduce(
    (sum, filePath) =>
      sum + statSync(path.join(outputDirectory, filePath)).size,
    0,
  );
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function listProjectSources(
  outputDirectory: string,
  { bundle }: PlatformMetadata,
): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readProjectFile(outputDirectory, `${bundle}.map`),
  );
  return sources.filter((source) => !source.includes("/node_modules/"));
}

function listFontNames(
  outputDirectory: string,
  { assets }: PlatformMetadata,
): string[] {
  const assetsByHash: Record<string, { name: string }> = JSON.parse(
    readProjectFile(outputDirectory, "assetmap.json"),
  );
  return assets
    .filter((asset) => FONT_EXTENSIONS.includes(asset.ext))
    .map((asset) => assetsByHash[path.basename(asset.path)].name);
}

function checkBundle(outputDirectory: string, platform: Platform): void {
  const { fileMetadata } = JSON.parse(
    readProjectFile(outputDirectory, "metadata.json"),
  );
  const metadata: PlatformMetadata = fileMetadata[platform];
  const sources = listProjectSources(outputDirectory, metadata);

  checkEqual(
    `${platform}: is Hermes bytecode`,
    path.extname(metadata.bundle),
    ".hbc",
  );
  checkEqual(
    `${platform}: contains the release entry`,
    sources.includes("/index.ts"),
    true,
  );
  checkEqual(
    `${platform}: contains nothing from dev/ or test/`,
    sources.filter((source) => /\/(dev|test)\//.test(source)),
    [],
  );
  checkEqual(
    `${platform}: ships no font other than MaterialIcons`,
    listFontNames(outputDirectory, metadata).filter(
      (name) => name !== "MaterialIcons",
    ),
    [],
  );

  const assetPaths = metadata.assets.map((asset) => asset.path);
  const bundleSize = formatTotalSize(outputDirectory, [metadata.bundle]);
  const assetSize = formatTotalSize(outputDirectory, assetPaths);
  console.log(`    ${platform}: bundle ${bundleSize}, assets ${assetSize}`);
}

export function checkBundles(projectRoot: string): void {
  runExpoBinary(projectRoot, "cli", [
    "export",
    "--platform=ios",
    "--platform=android",
    "--source-maps",
    "--dump-assetmap",
  ]);
  for (const platform of PLATFORMS) {
    checkBundle(path.join(projectRoot, "dist"), platform);
  }
}
