import { normalizeText } from '../../../utils/text';

const MAX_RESULT_COUNT = 20;

/** Gives "st. john's", "st johns" and "saint-johns" one spelling. */
function simplifyName(normalizedText) {
  return normalizedText.replace(/[.']/g, '').replaceAll('-', ' ').replace(/\bst /g, 'saint ');
}

/**
 * Each of `rows` is `name|regionIndex|lat|lng|normalizedName|alias|…`, largest city first.
 * `normalizedName` is empty when it is the name in lower case.
 */
export function parseCities({ regions, rows }) {
  return rows.map(row => {
    const [name, regionIndex, lat, lng, normalizedName, ...aliases] = row.split('|');
    return {
      name,
      region: regions[regionIndex],
      position: { lat: Number(lat), lng: Number(lng) },
      searchKey: simplifyName(`|${[normalizedName || name.toLowerCase(), ...aliases].join('|')}|`),
    };
  });
}

/** Evaluates the bundled list, which is therefore not part of the app's start. */
export async function loadCities() {
  return parseCities((await import('./cities.json')).default);
}

/**
 * Lists exact names and aliases, then names that start with `searchText`, then other matches.
 * A region after a comma, as in "Portland, OR", is ignored; each result shows its own.
 */
export function searchCities(cities, searchText) {
  const text = simplifyName(normalizeText(searchText.split(/[,|]/)[0])).trim();
  if (text === '') {
    return [];
  }
  const [namePrefix, wholeName, wordPrefix] = [`|${text}`, `|${text}|`, ` ${text}`];
  const matches = cities.filter(
    ({ searchKey }) => searchKey.includes(namePrefix) || searchKey.includes(wordPrefix),
  );
  const rankedMatches = new Set([
    ...matches.filter(({ searchKey }) => searchKey.includes(wholeName)),
    ...matches.filter(({ searchKey }) => searchKey.startsWith(namePrefix)),
    ...matches,
  ]);
  return [...rankedMatches].slice(0, MAX_RESULT_COUNT);
}
