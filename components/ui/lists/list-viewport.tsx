import type { PropsWithChildren, ReactNode } from "react";

/** A covered screen keeps its layout on a phone, so the list needs no help. */
export function ListViewport({ children }: PropsWithChildren): ReactNode {
  return children;
}
