import { normalizeText } from '../../../utils/text';

const MAX_RESULT_COUNT = 20;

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
      searchKey: `|${[normalizedName || name.toLowerCase(), ...aliases].join('|')}|`,
    };
  });
}

/** Evaluates the bundled list, which is therefore not part of the app's start. */
export async function loadCities() {
  return parseCities((await import('./cities.json')).default);
}

/** Names that start with `searchText`, and exact aliases, come before other matches. */
export function searchCities(cities, searchText) {
  const text = normalizeText(searchText.replaceAll('|', ''));
  if (text === '') {
    return [];
  }
  const [namePrefix, wholeName, wordPrefix] = [`|${text}`, `|${text}|`, ` ${text}`];
  const isCloseMatch = ({ searchKey }) =>
    searchKey.startsWith(namePrefix) || searchKey.includes(wholeName);
  const matches = cities.filter(
    ({ searchKey }) => searchKey.includes(namePrefix) || searchKey.includes(wordPrefix),
  );

  return [...matches.filter(isCloseMatch), ...matches.filter(city => !isCloseMatch(city))].slice(
    0,
    MAX_RESULT_COUNT,
  );
}
