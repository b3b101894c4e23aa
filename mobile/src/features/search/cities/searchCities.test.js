import cityData from './cities.json';
import { parseCities, searchCities } from './searchCities';

const cities = parseCities(cityData);

test.each([
  ['a prefix', 'chic', 'Chicago'],
  ['a name without its accents', 'SAO PAU', 'São Paulo'],
  ['a name in another language', 'München', 'Munich'],
  ['a name in another script', '東京', 'Tokyo'],
  ['an alias that begins other names', 'Roma', 'Rome'],
  ['a name that begins many larger ones', 'Bra', 'Bra'],
  ['a name followed by its region', 'Chicago, IL', 'Chicago'],
  ['a name without its hyphen', 'Winston Salem', 'Winston-Salem'],
  ['a name without its punctuation', 'st johns', "St. John's"],
  ['an abbreviation written out', 'Saint Albans', 'St Albans'],
])('finds a city by %s', (description, searchText, expectedName) => {
  expect(searchCities(cities, searchText)[0].name).toBe(expectedName);
});

test('lists cities of the same name by population, each with its region', () => {
  const regions = searchCities(cities, 'Portland').map(city => city.region);

  expect(regions.slice(0, 2)).toEqual(['Oregon, United States', 'Maine, United States']);
});

test.each(['', ' ', '|', 'zzzzzz'])('finds nothing for %j', searchText => {
  expect(searchCities(cities, searchText)).toEqual([]);
});
