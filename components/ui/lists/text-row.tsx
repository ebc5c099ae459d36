import type { PropsWithChildren, ReactElement } from "react";

import { Glyph } from "@/components/ui/glyph";
import type { GlyphName } from "@/components/ui/glyph-names";
import { Label } from "@/components/ui/label";
import type { PaletteColor } from "@/constants/palette";

import { ListRow, type ListRowProps } from "./list-row";

type TextRowProps = ListRowProps & {
  title: string;
  titleColor?: PaletteColor;
  isStrong?: boolean;
  detail?: string | null;
  glyph?: GlyphName;
};

export function TextRow({
  title,
  titleColor,
  isStrong,
  detail,
  glyph,
  children,
  ...rowProps
}: PropsWithChildren<TextRowProps>): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        rowProps.trailing ||
        (glyph && <Glyph name={glyph} color="secondaryText" size={22} />)
      }
    >
      <Label variant={isStrong ? "strong" : "body"} color={titleColor}>
        {title}
      </Label>
      {detail ? (
        <Label variant="detail" color="secondaryText">
          {detail}
        </Label>
      ) : null}
      {children}
    </ListRow>
  );
}
