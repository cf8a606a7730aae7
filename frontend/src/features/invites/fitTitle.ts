const LARGEST_FONT_SIZE = 22;
const SMALLEST_FONT_SIZE_ON_ONE_LINE = 17;

// Generous guesses at a bold character's width, as a share of the font size.
const NARROW = /[^\P{Ll}mw]|[\d\s\p{P}]/u;
const CAPITAL = /[^\P{Lu}MW]/u;

function widthOf(character: string) {
  if (NARROW.test(character)) return 0.58;
  return CAPITAL.test(character) ? 0.75 : 1.1;
}

const sizeToFit = (line: string, room: number) =>
  room / Array.from(line).reduce((width, character) => width + widthOf(character), 0);

/** Breaks after the space or hyphen nearest to the middle, or in the middle where there is none. */
function inTwoLines(title: string) {
  const characters = Array.from(title);
  const middle = Math.ceil(characters.length / 2);
  const [breakAt = middle] = characters
    .flatMap((character, place) => (" -".includes(character) ? [place + 1] : []))
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return [characters.slice(0, breakAt), characters.slice(breakAt)].map((line) =>
    line.join("").trim(),
  );
}

/** SVG text neither wraps nor shrinks by itself. */
export function fitTitle(title: string, room: number) {
  const fitsOneLine = sizeToFit(title, room) >= SMALLEST_FONT_SIZE_ON_ONE_LINE;
  const lines = fitsOneLine ? [title] : inTwoLines(title);
  const fontSize = Math.min(LARGEST_FONT_SIZE, ...lines.map((line) => sizeToFit(line, room)));
  return { lines, fontSize };
}
