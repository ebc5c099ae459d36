import { checkEqual } from "./check-equal";
import { readProjectFile } from "./scratch-project";

export function checkPatches(projectRoot: string): void {
  const { codegenConfig } = JSON.parse(
    readProjectFile(
      projectRoot,
      "node_modules/react-native-date-picker/package.json",
    ),
  );
  checkEqual(
    "react-native-date-picker registers no iOS module provider",
    codegenConfig.ios.modulesProvider,
    undefined,
  );

  const delegateSource = readProjectFile(
    projectRoot,
    "node_modules/expo-quick-actions/ios/AppDelegate.swift",
  );
  checkEqual(
    "expo-quick-actions stores the action that launches a scene",
    delegateSource.includes("initialAction = shortcutItem"),
    true,
  );
}
