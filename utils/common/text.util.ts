/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
};

/** Normalises case, accents and quotes, for filtering, sorting and matching names. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øłđðıßæœþς]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .trim();
}

const numberFormat = new Intl.NumberFormat("en-GB");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 show" or "2,000 shows". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | number | null | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
