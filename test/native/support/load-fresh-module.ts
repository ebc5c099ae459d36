/** Loads `path` and its imports anew, as a new process would. */
export function loadFreshModule<Module extends object>(path: string): Module {
  jest.resetModules();
  return jest.requireActual<Module>(path);
}
