import { Parser } from "htmlparser2";

const LINE_BREAK_TAG_PATTERN = /^(p|br|hr|li|div|blockquote|h[1-6])$/;

/** Runs when a summary is displayed, since converting at fetch time is slow on Hermes. */
export function convertHtmlToText(html: string): string {
  let text = "";
  function appendLineBreak(tagName: string): void {
    if (LINE_BREAK_TAG_PATTERN.test(tagName)) text += "\n";
  }
  new Parser({
    ontext: (chunk) => (text += chunk.replace(/\s+/g, " ")),
    onopentagname: appendLineBreak,
    onclosetag: appendLineBreak,
  }).end(html);
  return text
    .replace(/ +/g, " ")
    .replace(/\s*\n\s*/g, "\n\n")
    .trim();
}
