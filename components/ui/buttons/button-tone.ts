import {
  type Palette,
  type PaletteColor,
  TINTED_ALPHA,
} from "@/constants/palette";

export type ButtonTone =
  "filled" | "tinted" | "neutral" | "destructive" | "plain";

type ToneColors = { backgroundColor: string; foreground: PaletteColor };

export function getToneColors(tone: ButtonTone, palette: Palette): ToneColors {
  switch (tone) {
    case "filled":
      return { backgroundColor: palette.tint, foreground: "onTint" };
    case "tinted":
      return {
        backgroundColor: palette.tint + TINTED_ALPHA,
        foreground: "tint",
      };
    case "neutral":
      return { backgroundColor: palette.field, foreground: "text" };
    case "destructive":
      return {
        backgroundColor: palette.destructive + TINTED_ALPHA,
        foreground: "destructive",
      };
    case "plain":
      return { backgroundColor: "transparent", foreground: "secondaryText" };
  }
}
