import { runExpoBinary, type Platform } from "./scratch-project";

/** Lists the Expo modules and React Native libraries that a build for `platform` links. */
export function listLinkedPackages(
  projectRoot: string,
  platform: Platform,
): string[] {
  const expoPlatform = platform === "ios" ? "apple" : platform;
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(
    runExpoBinary(projectRoot, "autolinking", [
      "resolve",
      `--platform=${expoPlatform}`,
      "--json",
    ]),
  );
  const { dependencies }: { dependencies: Record<string, unknown> } =
    JSON.parse(
      runExpoBinary(projectRoot, "autolinking", [
        "react-native-config",
        `--platform=${platform}`,
        "--json",
      ]),
    );
  return [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ];
}
