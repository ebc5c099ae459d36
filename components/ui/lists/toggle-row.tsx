import type { ReactElement } from "react";

import { Toggle, type ToggleProps } from "@/components/ui/fields/toggle";

import { TextRow } from "./text-row";

export function ToggleRow({
  detail,
  ...toggleProps
}: ToggleProps & { detail?: string | null }): ReactElement {
  return (
    <TextRow
      title={toggleProps.label}
      detail={detail}
      control={<Toggle {...toggleProps} />}
    />
  );
}
