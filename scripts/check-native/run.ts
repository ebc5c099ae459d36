import { listLinkedPackages } from "./autolinking";
import { checkAndroidProject } from "./check-android";
import { checkBundles } from "./check-bundles";
import { checkFirebase, writePlaceholderFirebaseFiles } from "./check-firebase";
import { checkIosProject } from "./check-ios";
import { checkPatches } from "./check-patches";
import { runExpoBinary, withScratchProject } from "./scratch-project";

async function checkPrebuild(
  projectRoot: string,
  { hasFirebaseFiles }: { hasFirebaseFiles: boolean },
): Promise<void> {
  if (hasFirebaseFiles) {
    writePlaceholderFirebaseFiles(projectRoot);
  }
  runExpoBinary(projectRoot, "cli", ["prebuild", "--no-install"]);
  const linkedPackages = {
    ios: listLinkedPackages(projectRoot, "ios"),
    android: listLinkedPackages(projectRoot, "android"),
  };
  checkIosProject(projectRoot, linkedPackages.ios);
  await checkAndroidProject(projectRoot, linkedPackages.android);
  checkFirebase(projectRoot, linkedPackages, hasFirebaseFiles);
}

async function runChecks(): Promise<void> {
  console.log("Patches");
  await withScratchProject(checkPatches);

  console.log("Native projects without Firebase files");
  await withScratchProject((projectRoot) =>
    checkPrebuild(projectRoot, { hasFirebaseFiles: false }),
  );

  console.log("Native projects with Firebase files");
  await withScratchProject((projectRoot) =>
    checkPrebuild(projectRoot, { hasFirebaseFiles: true }),
  );

  console.log("Release bundles");
  await withScratchProject(checkBundles);
}

void runChecks();
