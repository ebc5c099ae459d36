import { convertHtmlToText } from "@/utils";

test.each([
  [
    "removes inline tags",
    "<p>The <b>keeper</b>'s <i>log</i>.</p>",
    "The keeper's log.",
  ],
  [
    "decodes entities once",
    "Salt &amp; caf&eacute; &#8211; &amp;lt;b&amp;gt;",
    "Salt & café – &lt;b&gt;",
  ],
  [
    "collapses white space",
    "<p> Low \n tide&nbsp; <b> now</b></p>",
    "Low tide now",
  ],
  [
    "separates paragraphs and drops empty ones",
    "<p>One</p><p>&nbsp;</p><p>Two</p>",
    "One\n\nTwo",
  ],
  [
    "separates lines and list items",
    "One<br>Two<br /><ul><li>A</li><li>B</li></ul>",
    "One\n\nTwo\n\nA\n\nB",
  ],
  [
    "separates text from a block that follows it",
    "Starring<ul><li>Ada</li></ul>Also<p>Bo</p>",
    "Starring\n\nAda\n\nAlso\n\nBo",
  ],
  [
    "separates headings and quotations",
    "<h2>Plot</h2>Calm<blockquote>Storm</blockquote>",
    "Plot\n\nCalm\n\nStorm",
  ],
  [
    "keeps a bare less-than sign",
    "<p>1 < 2 and <b>unclosed",
    "1 < 2 and unclosed",
  ],
  [
    "drops comments and attributes",
    '<!-- draft --><a title="a > b">Link</a>',
    "Link",
  ],
])("%s", (_, html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected);
});
