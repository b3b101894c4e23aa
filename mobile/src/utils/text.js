const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Characters that Unicode normalization does not decompose.
const CHARACTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents, apostrophe style and repeated spaces from `text`. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, match => CHARACTER_REPLACEMENTS[match])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tests whether `text` contains every word of `searchText`, in any order. */
export function matchesSearchText(text, searchText) {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(' ')
    .every(word => normalizedText.includes(word));
}

const collator = new Intl.Collator('en', {
  sensitivity: 'base',
  numeric: true,
});

/** Sort comparator that ignores case and accents and orders digits by value. */
export function compareText(left, right) {
  return collator.compare(left, right);
}

/** Joins the non-empty `parts` with a middle dot: "Sat 13:00 · 0.8 km". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Counts Unicode code points, as the server's length limits do. */
export function countCodePoints(text) {
  return [...text].length;
}
