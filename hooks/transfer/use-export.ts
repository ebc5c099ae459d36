import { useMutation } from "@tanstack/react-query";

import { showToast } from "@/hooks/feedback";
import { useServices } from "@/hooks/root/use-services";

type ExportKind = "backup" | "calendar";

export function useExport(): {
  activeKind: ExportKind | null;
  exportFile(kind: ExportKind): void;
} {
  const { exportBackup, exportCalendar } = useServices().exports;
  const { isPending, variables, mutate } = useMutation({
    async mutationFn(kind: ExportKind) {
      if (kind === "backup") await exportBackup();
      else if ((await exportCalendar()) === 0)
        showToast("There are no upcoming episodes to export");
    },
    onError: () => showToast("Couldn't export the file"),
  });
  return { activeKind: isPending ? variables : null, exportFile: mutate };
}
