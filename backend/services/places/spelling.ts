const SHORT_FORMS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    n: 'north',
    no: 'north',
    s: 'south',
    so: 'south',
    e: 'east',
    w: 'west',
    hts: 'heights',
    jct: 'junction',
    spgs: 'springs',
    co: 'county',
    cnty: 'county',
    twp: 'township',
  }),
);

/** The words and numbers in a text, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/['’‘ʻʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase();
  return plain.match(/\p{L}+|\d+/gu) ?? [];
}

/** The one form that all spellings of a name share: short forms written out, and no spaces. */
export function keyOf(words: string[]): string {
  // A lone `no` or `st` is the start of a name, not a short form.
  if (words.length === 1) return words[0]!;
  const named = words[0] === 'the' ? words.slice(1) : words;
  return named.map((word) => SHORT_FORMS.get(word) ?? word).join('');
}

/** A name's key, and the key of its short form typed with no space, as in `stlouis`. */
export function keysOf(name: string): string[] {
  const words = wordsOf(name);
  const shortened = words.join(' ').replace(/\b(s)ain(t)\b|\b(f)or(t)\b|\b(m)oun(t)\b/g, '$1$2$3$4$5$6');
  return [...new Set([keyOf(words), shortened.replaceAll(' ', '')])];
}
