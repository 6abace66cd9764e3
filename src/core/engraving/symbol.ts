import outlines from '../generated/outlines.json';
import { withMusicSigns } from '../theory/notes';
import { boundsOf, type Box, type Glyph, type Outline, place } from './glyphs';

const LETTERS: Readonly<Record<string, Outline>> = outlines.symbol;
const CAP_HEIGHT = -outlines.symbol.E.box.top;
const LETTER_GAP = 0.045;
/** The tail of a j reaches back under the letter before it. */
const J_TAIL = 0.1;
const PARTS = /^([A-G])([b#]?)(m(?!aj)|dim|aug)?(.*?)((?:[b#]\d+)*)$/;
const SPOKEN: Readonly<Record<string, string>> = {
  b: 'flat',
  '#': 'sharp',
  m: 'minor',
  maj: 'major',
  Maj: 'major',
  dim: 'diminished',
  aug: 'augmented',
};

/** A big root, its quality beside it, raised extensions, and alterations stacked when there are two. */
export function engraveSymbol(symbol: string): { glyphs: Glyph[]; frame: Box } {
  const [, root, accidental = '', quality = '', extension = '', altered = ''] = PARTS.exec(symbol) ?? [];
  if (!root) throw new Error(`"${symbol}" is not a chord symbol`);
  const glyphs: Glyph[] = [];

  /** `rise` is in cap heights. Gives the right edge. */
  function write(text: string, left: number, scale: number, rise: number): number {
    let x = left;
    for (const letter of withMusicSigns(text)) {
      const outline = LETTERS[letter];
      if (!outline) throw new Error(`The chord font lacks "${letter}"`);
      const { top, bottom } = outline.box;
      const isSign = letter === '♭' || letter === '♯';
      // The font's accidentals are sized and centred for a staff, not for a line of figures.
      const size = isSign ? (scale * CAP_HEIGHT * 1.1) / (bottom - top) : scale;
      if (letter === 'j') x -= J_TAIL * scale;
      const glyph = place(outline, x, -rise * CAP_HEIGHT - (isSign ? bottom * size - 0.02 : 0), size);
      glyphs.push(glyph);
      x = glyph.box.right + LETTER_GAP * Math.sqrt(scale);
    }
    return x;
  }

  let x = write(root, 0, 1, 0);
  // Large and low, so that E♭9 is never read as E with a ♭9.
  x = write(accidental, x, 0.84, 0.2) + (accidental ? LETTER_GAP : 0);
  x = write(quality, x, 0.62, 0);
  x = write(extension, x, 0.56, 0.5);
  const [first = '', second] = altered.match(/[b#]\d+/g) ?? [];
  write(first, x + 0.02, second ? 0.44 : 0.5, second ? 0.2 : 0.53);
  if (second) write(second, x + 0.02, 0.44, 0.76);

  // One height for every symbol keeps the baseline steady from card to card.
  const { left, right } = boundsOf(glyphs.map((glyph) => glyph.box));
  return {
    glyphs,
    frame: { left: left - 0.02, right: right + 0.02, top: -1.3 * CAP_HEIGHT, bottom: 0.22 * CAP_HEIGHT },
  };
}

export function spokenSymbol(symbol: string): string {
  const words = symbol.match(/[Mm]aj|dim|aug|sus|\d+|[A-Gbm#]/g) ?? [];
  return words.map((word) => SPOKEN[word] ?? word).join(' ');
}
