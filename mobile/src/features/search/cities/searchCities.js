import { normalizeText } from '../../../utils/text';

const MAX_RESULT_COUNT = 20;

/** Evaluates the list on first use. Its rows are `[searchKey, name, region, lat, lng]`, largest first. */
export async function loadCities() {
  return (await import('./cities.json')).default;
}

/** Names that start with `searchText`, and exact aliases, come before other matches. */
export function searchCities(cityRows, searchText) {
  const text = normalizeText(searchText.replaceAll('|', ''));
  if (text === '') {
    return [];
  }
  const [namePrefix, wholeName, wordPrefix] = [`|${text}`, `|${text}|`, ` ${text}`];
  const isCloseMatch = ([key]) => key.startsWith(namePrefix) || key.includes(wholeName);
  const matches = cityRows.filter(([key]) => key.includes(namePrefix) || key.includes(wordPrefix));

  return [...matches.filter(isCloseMatch), ...matches.filter(row => !isCloseMatch(row))]
    .slice(0, MAX_RESULT_COUNT)
    .map(([, name, region, lat, lng]) => ({ name, region, position: { lat, lng } }));
}
