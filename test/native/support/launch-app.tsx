import "./unmount-after-each";

import { act, render, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";

import { AppRoot } from "@/components/root/app-root";
import type { CatalogueEntry } from "@/test/catalogue/builders";
import type { Harness, HarnessOptions } from "@/test/support/harness";
import { startHarness } from "@/test/support/start-harness";

import { configureRendering } from "./configure-rendering";

type LibraryOptions = HarnessOptions & {
  /** In the catalogue and starred; `entries` are only in the catalogue. */
  starred?: CatalogueEntry[];
};

configureRendering();
beforeEach(() => jest.clearAllMocks());

export async function seedLibrary({
  starred = [],
  entries = [],
  ...options
}: LibraryOptions = {}) {
  const harness = await startHarness({
    freeShowLimit: 5,
    ...options,
    entries: [...starred, ...entries],
  });
  await harness.starShows(...starred.map(({ show }) => show.id));
  return harness;
}

export async function openRoute(route: Href) {
  await act(async () => router.navigate(route));
}

/** Renders the real routes, and resolves when the launch refresh has ended. */
export async function renderApp({ services }: Harness, route?: Href) {
  const handleLaunch = jest.spyOn(services.lifecycle, "handleLaunch");
  render(<AppRoot servicesPromise={Promise.resolve(services)} />);
  await act(async () => undefined);
  await screen.findByLabelText("Find a show");
  await act(() => handleLaunch.mock.results[0].value);
  if (route) await openRoute(route);
}

export async function launchApp({
  route,
  ...options
}: LibraryOptions & { route?: Href } = {}) {
  const harness = await seedLibrary(options);
  await renderApp(harness, route);
  return harness;
}
