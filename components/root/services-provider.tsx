import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useState } from "react";

import { MINUTE_MS } from "@/constants/durations";
import { type Services, ServicesContext } from "@/hooks/root/use-services";

// By default results reach the screen a timer later, after an optimistic value has been dropped.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite needs no network, its queries are invalidated explicitly, and the catalogue retries by itself.
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: MINUTE_MS,
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
