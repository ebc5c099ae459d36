const SCENES = [
  '<circle cx="146" cy="78" r="34"/><path d="M0 295V200h34v-44h38v64h30v-92h44v76h30v-36h34v127z" fill="#000" opacity=".5"/>',
  '<circle cx="105" cy="150" r="52"/><path d="M0 170q35-22 70 0t70 0 70 0v125H0z" fill="#000" opacity=".45"/><path d="M0 220q35 22 70 0t70 0 70 0v75H0z" fill="#000" opacity=".4"/>',
  '<circle cx="58" cy="72" r="26"/><path d="M0 295v-80l62-86 44 56 38-84 66 122v72z" fill="#000" opacity=".5"/>',
  '<circle cx="105" cy="128" r="44"/><ellipse cx="105" cy="128" rx="88" ry="20" fill="none" stroke="#fff" stroke-opacity=".6" stroke-width="5" transform="rotate(-24 105 128)"/>',
  '<path d="M70 210V100a35 35 0 0 1 70 0v110z"/><path d="M70 210h70l60 85H10z" opacity=".3"/>',
];

/** Draws a poster of TVmaze's medium size, varied by `showId`. */
export function drawPoster(showId: number): string {
  const hue = (showId * 222 + 136) % 360;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="210" height="295" viewBox="0 0 210 295">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="hsl(${hue},68%,54%)"/><stop offset="1" stop-color="hsl(${hue},55%,14%)"/></linearGradient>
  <rect width="210" height="295" fill="url(#sky)"/>
  <g fill="hsl(${hue},80%,86%)">${SCENES[(showId - 1) % SCENES.length]}</g>
</svg>`;
}
