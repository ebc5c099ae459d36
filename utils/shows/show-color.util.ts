import { SHOW_COLORS } from "@/constants/palette";

/** The lowest index wins a tie. */
export function findLeastUsedColorIndex(
  showCountsByColor: Map<number, number>,
): number {
  const counts = SHOW_COLORS.map(
    (_, index) => showCountsByColor.get(index) ?? 0,
  );
  return counts.indexOf(Math.min(...counts));
}
