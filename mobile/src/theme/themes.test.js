import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['brand', 'success', 'warning', 'danger'];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
}

describe.each(Object.values(themes))('the $scheme theme', ({ color, category }) => {
  test('every text colour is readable on every surface', () => {
    const textColors = [
      color.fg.default,
      color.fg.muted,
      color.fg.disabled,
      ...TONES.map(tone => color[tone].text),
      ...Object.values(category).map(({ text }) => text),
    ];
    const surfaces = ['screen', 'card', 'sheet', 'control', 'input'].map(name => color.bg[name]);

    const pairs = textColors.flatMap(text => surfaces.map(surface => [text, surface]));

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  test('the text of every tone is readable on its fills', () => {
    const pairs = TONES.flatMap(tone => [
      [color[tone].text, color[tone].subtle],
      [color[tone].onFill, color[tone].fill],
    ]);

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });
});
