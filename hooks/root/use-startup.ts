import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import type { Services } from "@/services";

type Startup =
  | { status: "loading" }
  | { status: "ready"; services: Services }
  | { status: "failed"; error: unknown };

// Covers the time until the database is open.
void SplashScreen.preventAutoHideAsync();

export function useStartup(servicesPromise: Promise<Services>): Startup {
  const [startup, setStartup] = useState<Startup>({ status: "loading" });

  // Not Suspense, which would hold the first screen back by up to 300 ms.
  useEffect(() => {
    servicesPromise.then(
      (services) => setStartup({ status: "ready", services }),
      (error) => setStartup({ status: "failed", error }),
    );
  }, [servicesPromise]);

  useEffect(() => {
    if (startup.status !== "loading") SplashScreen.hide();
  }, [startup.status]);

  return startup;
}
