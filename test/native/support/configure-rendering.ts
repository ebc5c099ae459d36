import {
  clearInterval,
  clearTimeout,
  setInterval,
  setTimeout,
} from "node:timers";

/** Configures the current module registry, so call it again after `jest.resetModules`. */
export function configureRendering() {
  const { configure } = jest.requireActual<
    typeof import("@testing-library/react-native/pure")
  >("@testing-library/react-native/pure");
  const { timeoutManager } = jest.requireActual<
    typeof import("@tanstack/react-query")
  >("@tanstack/react-query");

  // The date picker and react-native-screens check that their native side is linked.
  const { NativeModules, UIManager } = jest.requireActual("react-native");
  const { getViewManagerConfig } = UIManager;
  NativeModules.RNDatePicker = { addListener() {}, removeListeners() {} };
  UIManager.getViewManagerConfig = (name: string) =>
    name === "RNSScreen" ? {} : getViewManagerConfig(name);

  // The default of 1 s is too short on a busy machine.
  configure({ asyncUtilTimeout: 30_000 });
  // Cache eviction timers outlive a test, and would keep the process running.
  timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout,
    setInterval,
    clearInterval,
  });
}
