import { Parser } from "htmlparser2";

const LINE_BREAK_TAGS = new Set(["p", "br", "li", "div"]);

/** Runs when a summary is displayed, since converting at fetch time is slow on Hermes. */
export function convertHtmlToText(html: string): string {
  let text = "";
  new Parser({
    ontext: (chunk) => (text += chunk.replace(/\s+/g, " ")),
    onclosetag: (name) => (text += LINE_BREAK_TAGS.has(name) ? "\n" : ""),
  }).end(html);
  return text
    .replace(/ +/g, " ")
    .replace(/\s*\n\s*/g, "\n\n")
    .trim();
}
