import { compareText, countCodePoints, matchesSearchText } from './text';

test.each([
  ['Zoë Quill', 'ZOE'],
  ['Zoe Quill', 'zoë'],
  ['Zoë Quill', ' quill  zo'],
  ['Łukasz Søndergaard', 'lukasz sonder'],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ["Rook O'Dice", 'o’dice'],
  ['山田太郎', '太郎'],
  ['Zoë Quill', ''],
])('matchesSearchText finds %j by %j', (text, searchText) => {
  expect(matchesSearchText(text, searchText)).toBe(true);
});

test('matchesSearchText requires every word', () => {
  expect(matchesSearchText('Zoë Quill', 'zoe finch')).toBe(false);
});

test('compareText ignores case and accents and orders numbers by value', () => {
  const names = ['Player 10', 'zed', 'Émile', 'Player 2'];

  expect(names.sort(compareText)).toEqual(['Émile', 'Player 2', 'Player 10', 'zed']);
});

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('𠮷田')).toBe(2);
});
