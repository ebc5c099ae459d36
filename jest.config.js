const nativePreset = require("jest-expo/jest-preset");

const ESM_ONLY_PACKAGES =
  "htmlparser2|entities|domhandler|domutils|domelementtype|dom-serializer|p-queue|p-timeout";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/$1",
  // The build that axios selects for React Native returns no body under Jest.
  "^axios$": require.resolve("axios"),
};

function createTransform(platform, callerOptions) {
  const caller = { name: "metro", bundler: "jest", platform, ...callerOptions };
  return {
    "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller }],
  };
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: "node",
    testMatch: directories.map((name) => `<rootDir>/test/${name}/**/*.test.ts`),
    transform: createTransform("web"),
    transformIgnorePatterns: [`/node_modules/(?!(expo|${ESM_ONLY_PACKAGES})/)`],
    moduleNameMapper,
  };
}

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
    // As in a release build, so that a wrongly memoized value fails a test.
    transform: createTransform(platform, { supportsReactCompiler: true }),
    transformIgnorePatterns: nativePreset.transformIgnorePatterns.map(
      (pattern) => pattern.replace("(?!(", `(?!(${ESM_ONLY_PACKAGES}|`),
    ),
    moduleNameMapper: {
      ...moduleNameMapper,
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: ["<rootDir>/test/native/setup.js"],
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: "100%",
  testTimeout: 60_000,
  projects: [
    createNodeProject("node", ["unit", "integration", "simulation"]),
    createNodeProject("samples", ["samples"]),
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
