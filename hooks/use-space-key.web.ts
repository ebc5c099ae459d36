import { useEffect } from "react";

const CONTROL_SELECTOR =
  "[role=checkbox], [role=radio], [role=switch], [role=tab]";

function onKeyDown(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== " " || !(target instanceof HTMLElement)) return;
  if (!target.matches(CONTROL_SELECTOR)) return;
  // Space would otherwise scroll the list.
  event.preventDefault();
  if (!repeat) target.click();
}

/** Makes Space activate the focused control, which react-native-web does only for buttons. */
export function useSpaceKey(): void {
  useEffect(() => {
    document.addEventListener("keydown", onKeyDown);
    return () => document.removeEventListener("keydown", onKeyDown);
  }, []);
}
