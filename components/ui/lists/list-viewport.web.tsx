import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Freeze } from "react-freeze";

/** A covered screen measures as zero in a browser, which makes FlashList mount every row. */
export function ListViewport({ children }: PropsWithChildren): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
