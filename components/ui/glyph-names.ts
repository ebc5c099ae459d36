import type { PaletteColor } from "@/constants/palette";

/** Each glyph as an SF Symbol for iOS, and as a Material icon elsewhere. */
export const GLYPH_NAMES = {
  add: { symbol: "plus", material: "add" },
  alert: { symbol: "bell.fill", material: "notifications" },
  alertOff: { symbol: "bell.slash.fill", material: "notifications-off" },
  back: { symbol: "chevron.left", material: "arrow-back" },
  calendar: { symbol: "calendar", material: "today" },
  chart: { symbol: "chart.bar.fill", material: "bar-chart" },
  check: { symbol: "checkmark", material: "check" },
  checked: { symbol: "checkmark.circle.fill", material: "check-circle" },
  checklist: { symbol: "checklist", material: "playlist-add-check" },
  close: { symbol: "xmark", material: "close" },
  collapse: { symbol: "chevron.up", material: "expand-less" },
  expand: { symbol: "chevron.down", material: "expand-more" },
  export: { symbol: "square.and.arrow.up", material: "ios-share" },
  external: { symbol: "arrow.up.right", material: "open-in-new" },
  forward: { symbol: "chevron.right", material: "chevron-right" },
  import: { symbol: "square.and.arrow.down", material: "save-alt" },
  more: { symbol: "ellipsis", material: "more-horiz" },
  offline: { symbol: "wifi.slash", material: "cloud-off" },
  refresh: { symbol: "arrow.clockwise", material: "refresh" },
  remove: { symbol: "minus", material: "remove" },
  reveal: { symbol: "eye", material: "visibility" },
  search: { symbol: "magnifyingglass", material: "search" },
  settings: { symbol: "gearshape.fill", material: "settings" },
  star: { symbol: "star.fill", material: "star" },
  starOutline: { symbol: "star", material: "star-border" },
  tune: { symbol: "slider.horizontal.3", material: "tune" },
  tv: { symbol: "tv", material: "tv" },
  unchecked: { symbol: "circle", material: "radio-button-unchecked" },
  warning: { symbol: "exclamationmark.triangle", material: "error-outline" },
} as const;

export type GlyphName = keyof typeof GLYPH_NAMES;

export type GlyphProps = {
  name: GlyphName;
  color: PaletteColor;
  size?: number;
};
