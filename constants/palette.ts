export const LIGHT_PALETTE = {
  backdrop: "#ECEEF1",
  card: "#FFFFFF",
  field: "#F1F2F5",
  line: "#DDE0E5",
  text: "#12171C",
  secondaryText: "#5C646D",
  tint: "#9A4E00",
  onTint: "#FFFFFF",
  watched: "#146C36",
  destructive: "#B42323",
};

export type Palette = typeof LIGHT_PALETTE;
export type PaletteColor = keyof Palette;

export const DARK_PALETTE: Palette = {
  backdrop: "#000000",
  card: "#16181B",
  field: "#23262B",
  line: "#30343A",
  text: "#EDEEF0",
  secondaryText: "#A0A6AE",
  tint: "#FFB340",
  onTint: "#1A1200",
  watched: "#4ADE80",
  destructive: "#FF8080",
};

/** Appended to a hex colour, gives the 15% fill of a tinted control. */
export const TINTED_ALPHA = "26";

/** Indexed by `colorIndex`. Each has a contrast of 3:1 on both cards. */
export const SHOW_COLORS = [
  { name: "Red", hex: "#E5484D" },
  { name: "Blue", hex: "#2B7FFF" },
  { name: "Green", hex: "#2A9D5C" },
  { name: "Orange", hex: "#E06A12" },
  { name: "Violet", hex: "#8E62E8" },
  { name: "Teal", hex: "#129A8C" },
  { name: "Pink", hex: "#DB4BA4" },
  { name: "Gold", hex: "#B08800" },
  { name: "Sky", hex: "#0F97C9" },
  { name: "Olive", hex: "#748F16" },
  { name: "Brown", hex: "#A5714E" },
  { name: "Slate", hex: "#76808F" },
];

export const SCRIM_COLOR = "#00000099";
