import type { ReactElement } from "react";

import { StatisticsReport } from "@/components/statistics/statistics-report";
import { ScreenCard } from "@/components/ui/screen-card";
import { Spinner } from "@/components/ui/spinner";
import { goBack } from "@/hooks/navigation";
import { useStatistics } from "@/hooks/use-library";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function StatisticsScreen(): ReactElement {
  const statistics = useStatistics();
  return (
    <ScreenCard title="Statistics" onBack={goBack}>
      {statistics ? (
        <StatisticsReport statistics={statistics} />
      ) : (
        <Spinner isLarge label="Loading statistics" />
      )}
    </ScreenCard>
  );
}
