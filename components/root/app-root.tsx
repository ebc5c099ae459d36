import { ExpoRoot } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

import type { Services } from "@/hooks/root/use-services";
import { useStartup } from "@/hooks/root/use-startup";

import { AppFrame } from "./app-frame";
import { routeContext } from "./routes";
import { ServicesProvider } from "./services-provider";
import { StartupFailure } from "./startup-failure";

type AppRootProps = PropsWithChildren<{ servicesPromise: Promise<Services> }>;

/** `children` are laid out above the screens. */
export function AppRoot({
  servicesPromise,
  children,
}: AppRootProps): ReactElement {
  const startup = useStartup(servicesPromise);
  return (
    <AppFrame>
      {startup.status === "failed" && <StartupFailure error={startup.error} />}
      {startup.status === "ready" && (
        <ServicesProvider services={startup.services}>
          {children}
          <ExpoRoot context={routeContext} />
        </ServicesProvider>
      )}
    </AppFrame>
  );
}
