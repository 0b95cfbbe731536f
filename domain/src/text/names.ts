// Hermes has no Intl.Segmenter: this is a flag, or a character with its marks and joined emoji.
const FIRST_GLYPH =
  /^(?:\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200d.)*)/u;

export function firstName(name: string): string {
  const words = name.split(' ');
  return words.find(word => /\p{L}/u.test(word) && !word.endsWith('.')) ?? name;
}

/** A first name, or the whole name where it is not the only one among `names` to start so. */
export function nameAmong(name: string, names: string[]): string {
  const namesakes = names.filter(other => firstName(other) === firstName(name));
  return namesakes.length > 1 ? name : firstName(name);
}

/** One or two whole glyphs for an avatar. An emoji stands alone. */
export function initials(name: string): string {
  const [first = '', ...rest] = name.split(' ').map(word => FIRST_GLYPH.exec(word)?.[0] ?? '');
  const isLetter = (glyph: string): boolean => /\p{L}/u.test(glyph);
  const last = isLetter(first) ? (rest.findLast(isLetter) ?? '') : '';
  return (first + last).toUpperCase();
}

/** A stable pick among `count` colours, so a person looks the same in the app and on a link. */
export function colourIndex(name: string, count: number): number {
  return Array.from(name).reduce((sum, glyph) => sum + (glyph.codePointAt(0) ?? 0), 0) % count;
}
