import type { ReactElement } from "react";

import { StatisticsReport } from "@/components/statistics/statistics-report";
import { ScreenCard } from "@/components/ui/screen-card";
import { Spinner } from "@/components/ui/spinner";
import { useStatistics } from "@/hooks/library/use-library";
import { goBack } from "@/hooks/navigation";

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
