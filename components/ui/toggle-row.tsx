import type { ReactElement } from "react";

import { TextRow } from "./text-row";
import { Toggle, type ToggleProps } from "./toggle";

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
