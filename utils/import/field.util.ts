import { z } from "zod";

/** Marks the row that holds `value` as unreadable. */
export class InvalidFieldError extends Error {
  constructor(expectedType: string, value: string) {
    super(`Expected ${expectedType}, received "${value}"`);
    this.name = "InvalidFieldError";
  }
}

const MISSING_VALUE_PATTERN = /^(|-|null|none|nan|#?n\/?a)$/i;
// Spreadsheets rewrite 346328 as "346328.0" or "346,328".
const INTEGER_PATTERN = /^([+-]?\d{1,15})(?:[.,]0+)?$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:[.,'’\s]\d{3}){1,4}$/;
// Spreadsheets write booleans in the language of their user.
const TRUE_PATTERN =
  /^(true|1([.,]0+)?|yes|y|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const FALSE_PATTERN = /^(false|0([.,]0+)?|no|n|falsch|faux|falso|onwaar)$/i;

export function isMissingValue(text: string): boolean {
  return MISSING_VALUE_PATTERN.test(text);
}

export function parseInteger(text: string): number | null {
  if (GROUPED_INTEGER_PATTERN.test(text))
    return Number(text.replace(/\D/g, ""));
  const match = INTEGER_PATTERN.exec(text);
  if (match) return Number(match[1]);
  if (isMissingValue(text)) return null;
  throw new InvalidFieldError("an integer", text);
}

/** Exports write 0 or -1 for a missing id or year. */
export function parsePositiveInteger(text: string): number | null {
  const value = parseInteger(text);
  return value !== null && value > 0 ? value : null;
}

export function parseImdbId(text: string): string | null {
  return /^tt\d+$/i.test(text) ? text.toLowerCase() : null;
}

export function parseBoolean(text: string): boolean | null {
  if (TRUE_PATTERN.test(text)) return true;
  if (FALSE_PATTERN.test(text)) return false;
  if (isMissingValue(text)) return null;
  throw new InvalidFieldError("a boolean", text);
}

/** Any JSON scalar as text, so that JSON and CSV fields share their parsers. */
export const textSchema = z
  .union([z.number(), z.string(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? "").trim());
export const integerSchema = textSchema.transform(parseInteger);
export const positiveIntegerSchema = textSchema.transform(parsePositiveInteger);
export const imdbIdSchema = textSchema.transform(parseImdbId);
export const booleanSchema = textSchema.transform(parseBoolean);

/** A missing or null list is an empty list. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}
